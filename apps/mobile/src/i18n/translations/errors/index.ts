import type { DomainErrorCode } from '@pos/domain';
import * as access from './access';
import * as backup from './backup';
import * as cloud from './cloud';
import * as documents from './documents';
import * as general from './general';
import * as license from './license';
import * as parties from './parties';
import * as products from './products';

/** The user's words for every error code. A message can use the fields of the error's `details`. */
type ErrorMessages = Record<DomainErrorCode | 'unexpected', string>;

export const en: ErrorMessages = {
  ...general.en,
  ...access.en,
  ...backup.en,
  ...cloud.en,
  ...documents.en,
  ...license.en,
  ...parties.en,
  ...products.en,
};
export const hi: ErrorMessages = {
  ...general.hi,
  ...access.hi,
  ...backup.hi,
  ...cloud.hi,
  ...documents.hi,
  ...license.hi,
  ...parties.hi,
  ...products.hi,
};
