import type { Permission } from './permissions.ts';

export type AccessErrorDetails =
  | { code: 'permissionDenied'; permission: Permission }
  | { code: 'staffInactive' }
  | { code: 'wrongPin'; remainingAttemptCount: number }
  | { code: 'pinLocked'; lockedUntil: number }
  | { code: 'shopAlreadyExists' };
