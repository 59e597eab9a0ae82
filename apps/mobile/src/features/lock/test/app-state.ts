import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set<(appState) => void>();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export const setAppState = (appState) => act(() => listeners.forEach((listener) => listener(appState)));

export async function leaveApp(phone, seconds) {
  await setAppState('background');
  phone.services.clock.advanceTime({ seconds });
  await setAppState('active');
}
