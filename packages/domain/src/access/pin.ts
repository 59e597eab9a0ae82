const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_FAILURE_COUNT = 5;
export const PIN_LOCKOUT_MS = 60_000;

export function isValidPin(text: string): boolean {
  return /^\d+$/.test(text) && text.length >= MIN_PIN_LENGTH && text.length <= MAX_PIN_LENGTH;
}
