import { act, renderHook } from '@testing-library/react-native';
import { useKeypadFields } from './use-keypad-fields';

async function getTextAfterKeys(kind, initialValue, keys) {
  const { result } = await renderHook(() => useKeypadFields({ field: { kind, initialValue } }, 'field'));
  for (const key of keys) await act(() => result.current.pressKey(key));
  return result.current.getText('field');
}

test('an amount with paise shows both decimals', async () => {
  expect(await getTextAfterKeys('amount', 1234_50, '')).toBe('₹1,234.50');
});

test('the first digit replaces the initial value', async () => {
  expect(await getTextAfterKeys('amount', 1234_50, '70')).toBe('₹70');
});

test('a third decimal of an amount is ignored', async () => {
  expect(await getTextAfterKeys('amount', 0, '1.255')).toBe('₹1.25');
});

test('a digit that would exceed the maximum is ignored', async () => {
  expect(await getTextAfterKeys('percent', 0, '101')).toBe('10%');
});
