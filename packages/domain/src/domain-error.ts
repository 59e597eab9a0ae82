import type { AccessErrorDetails } from './access/error-details.ts';
import type { BackupErrorDetails } from './backup/error-details.ts';
import type { CloudErrorDetails } from './cloud/error-details.ts';
import type { DocumentErrorDetails } from './documents/error-details.ts';
import type { LicenseErrorDetails } from './license/error-details.ts';
import type { PartyErrorDetails } from './parties/error-details.ts';
import type { ProductErrorDetails } from './products/error-details.ts';

export type GeneralErrorDetails =
  | { code: 'storageFull' }
  | { code: 'databaseCorrupt' }
  | { code: 'invalidInput'; description: string }
  | { code: 'recordNotFound'; recordType: string; id: string };

export type DomainErrorDetails =
  | GeneralErrorDetails
  | AccessErrorDetails
  | BackupErrorDetails
  | CloudErrorDetails
  | DocumentErrorDetails
  | LicenseErrorDetails
  | PartyErrorDetails
  | ProductErrorDetails;

export type DomainErrorCode = DomainErrorDetails['code'];
export type DetailsOfCode<Code extends DomainErrorCode> = Extract<DomainErrorDetails, { code: Code }>;

/** A refused action. The app maps `details.code` to the user's words; nothing has been written. */
export class DomainError extends Error {
  override readonly name = 'DomainError';
  readonly code: DomainErrorCode;
  readonly details: DomainErrorDetails;

  constructor(details: DomainErrorDetails, options?: ErrorOptions) {
    super(JSON.stringify(details), options);
    this.code = details.code;
    this.details = details;
  }
}

/** Returns null unless `error` is a `DomainError` with `code`. */
export function getErrorDetails<Code extends DomainErrorCode>(error: unknown, code: Code): DetailsOfCode<Code> | null {
  return error instanceof DomainError && error.code === code ? (error.details as DetailsOfCode<Code>) : null;
}
