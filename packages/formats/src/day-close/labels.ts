import type { Language } from '@pos/domain';

const en = {
  title: 'Day close',
  from: 'From',
  to: 'To',
  closedBy: 'Closed by',
  categories: {
    sales: 'Paid sales',
    collections: 'Dues collected',
    supplierRefunds: 'Refunds from suppliers',
    refunds: 'Refunds to customers',
    supplierPayments: 'Paid to suppliers',
    expenses: 'Expenses',
    cancellations: 'Old entries cancelled',
  },
  netTotal: 'Net total',
  byStaff: 'By staff member',
  openingCash: 'Opening cash',
  cashIn: 'Cash in',
  cashOut: 'Cash out',
  expectedCash: 'Expected cash',
  countedCash: 'Counted cash',
  results: { matched: 'Cash matches', short: 'Short by', over: 'Over by' },
};

const hi: typeof en = {
  title: 'दिन का हिसाब',
  from: 'कब से',
  to: 'कब तक',
  closedBy: 'बंद किया',
  categories: {
    sales: 'बिक्री से मिला',
    collections: 'बकाया वसूली',
    supplierRefunds: 'सप्लायर से वापस मिला',
    refunds: 'ग्राहकों को लौटाया',
    supplierPayments: 'सप्लायर को दिया',
    expenses: 'खर्च',
    cancellations: 'पुरानी एंट्री रद्द',
  },
  netTotal: 'कुल बचा',
  byStaff: 'स्टाफ़ के हिसाब से',
  openingCash: 'शुरू का नकद',
  cashIn: 'नकद आया',
  cashOut: 'नकद गया',
  expectedCash: 'नकद होना चाहिए',
  countedCash: 'गिना हुआ नकद',
  results: { matched: 'नकद पूरा है', short: 'नकद कम', over: 'नकद ज़्यादा' },
};

/** The words of a day close, on the screen and on paper. */
export const DAY_CLOSE_LABELS: Record<Language, typeof en> = { en, hi };
