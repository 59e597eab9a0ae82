import type { Permission } from './permissions.ts';

export type AccessErrorDetails =
  | { code: 'permissionDenied'; permission: Permission }
  | { code: 'staffInactive' }
  | { code: 'staffNameTaken'; name: string }
  | { code: 'ownerProtected' }
  | { code: 'wrongRecoveryCode' }
  | { code: 'recoveryEmailMissing' }
  | { code: 'wrongPin'; remainingAttemptCount: number }
  | { code: 'pinLocked'; lockedUntil: number }
  | { code: 'shopAlreadyExists' };
