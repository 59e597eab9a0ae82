export type DocumentErrorDetails =
  | { code: 'documentEmpty' }
  | { code: 'documentTooLarge'; maxLineCount: number; maxTotalPaise: number }
  | { code: 'totalChanged'; totalPaise: number }
  | { code: 'paymentExceedsDues'; maxPaise: number }
  | { code: 'customerRequired' }
  | { code: 'dueDateBeforeDate' };
