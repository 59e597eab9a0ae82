import type { BusinessDate } from '../dates/index.ts';

export type DocumentErrorDetails =
  | { code: 'documentEmpty' }
  | { code: 'documentTooLarge'; maxLineCount: number; maxTotalPaise: number }
  | { code: 'totalChanged'; totalPaise: number }
  | { code: 'paymentExceedsDues'; maxPaise: number }
  | { code: 'customerRequired' }
  | { code: 'supplierRequired' }
  | { code: 'dueDateBeforeDate' }
  | { code: 'dateInFuture' }
  | { code: 'monthFiled'; date: BusinessDate }
  | { code: 'monthNotEnded' }
  | { code: 'alreadyCancelled' }
  | { code: 'documentCancelled'; number: string }
  | { code: 'documentConverted'; number: string }
  | { code: 'documentHasNotes'; noteNumber: string }
  | { code: 'returnExceedsQuantity'; itemName: string; remainingMilli: number }
  | { code: 'creditExceedsAmount'; itemName: string; remainingPaise: number }
  | { code: 'roundOffTooLarge'; maxPaise: number }
  | { code: 'numberAlreadyUsed'; lastSequenceNumber: number }
  | { code: 'duplicatePrefix'; prefix: string }
  | { code: 'gstExceedsAmount' };
