import { addProduct } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { advanceTimers, createTestPhone, pressControl, unlockApp } from '../../test';

let failWrite;

beforeEach(async () => {
  const phone = createTestPhone();
  await phone.createShop((shop) => addProduct(shop, { barcode: '8901234567890' }));
  const { openSqlDriver } = phone.services;
  phone.services.openSqlDriver = async (path) => {
    const driver = await openSqlDriver(path);
    const executeQuery = (sql, parameters) =>
      parameters.includes('"roll"')
        ? new Promise((_, reject) => (failWrite = () => reject(new Error('database or disk is full'))))
        : driver.executeQuery(sql, parameters);
    return { ...driver, executeQuery };
  };
  await phone.launchApp();
  await unlockApp();
  await pressControl('Products', 'tab');
  for (const name of [/^Assam Tea/, 'Labels']) await pressControl(name);
  await pressControl('Printer roll', 'radio');
});

const findSelectedRoll = () => screen.queryByRole('radio', { name: 'Printer roll', checked: true });

test('a choice applies while its write is pending', async () => {
  const selectedRoll = findSelectedRoll();
  failWrite();
  await advanceTimers();
  expect(selectedRoll).not.toBeNull();
});

test('a choice is undone when its write fails', async () => {
  failWrite();
  await advanceTimers();
  expect(findSelectedRoll()).toBeNull();
});
