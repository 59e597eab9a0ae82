import { addParty } from '@pos/database/testing';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { expectText, openShop, pressControl, pressKeys } from '../../../test';

const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(async () => {
  await openShop((shop) => addParty(shop, { id: 'meena' }), { url: '/party/meena' });
  await pressControl('You gave');
});

describe.each([
  ['the back button', pressBackButton],
  ['the close button', () => pressControl('Close')],
])('%s', (_, pressButton) => {
  test('closes an untouched sheet', async () => {
    await pressButton();
    expect(screen.queryByText('Given on credit')).toBeNull();
  });

  test('asks before it drops a typed amount', async () => {
    await pressKeys('40');
    await pressButton();
    await pressControl('Keep editing');
    await expectText('Save ₹40');
  });
});
