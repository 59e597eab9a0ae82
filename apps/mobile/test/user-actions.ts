/** What a user does. Each action waits for its element; where several match, the last is the one on top. */
import { OWNER_PIN } from '@pos/database/testing';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 5000 });

/** Lets the queries and commands that an action started finish. */
export async function advanceTimers(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const elements = await screen.findAllByRole(role, { name, disabled: false });
  await fireEvent.press(elements.at(-1));
  await advanceTimers();
}

export async function pressKeys(keys: string) {
  for (const key of keys) await pressControl(key);
}

export function openTab(name: string) {
  return pressControl(name, 'tab');
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const input = (await screen.findAllByLabelText(label)).at(-1);
    await fireEvent.changeText(input, text);
    await fireEvent(input, 'blur');
    await advanceTimers();
  }
}

export async function unlockApp(pin = OWNER_PIN, staffName?: string) {
  if (staffName) await pressControl(staffName, 'radio');
  await pressKeys(pin);
  await waitFor(() => expect(screen.queryByText('Who is at the counter?')).toBeNull());
}

export async function expectText(text: string | RegExp) {
  expect((await screen.findAllByText(text)).at(-1)).toBeOnTheScreen();
}

/** A label and its figure are one accessible element, such as "Total ₹236". */
export async function expectLabel(label: string | RegExp) {
  expect((await screen.findAllByLabelText(label)).at(-1)).toBeOnTheScreen();
}
