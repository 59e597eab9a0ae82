import { render, screen } from '@testing-library/react-native';
import { ListCell } from './list-cell';

test('a layout event that arrives after its row was removed is dropped', async () => {
  const onLayout = jest.fn();
  await render(<ListCell testID="cell" onLayout={onLayout} />);
  const dispatchLayoutEvent = screen.getByTestId('cell').props.onLayout;
  dispatchLayoutEvent('early');

  await screen.unmount();
  dispatchLayoutEvent('late');
  expect(onLayout.mock.calls).toEqual([['early']]);
});
