export const en = {
  title: 'Receipt',
  saleSaved: 'Sale saved',
  paid: {
    cash: '{{amountPaise, rupees}} paid in cash',
    upi: '{{amountPaise, rupees}} paid by UPI',
    card: '{{amountPaise, rupees}} paid by card',
    bank: '{{amountPaise, rupees}} paid by bank',
  },
  onCredit: '{{amountPaise, rupees}} on credit',
  fromAdvance: '{{amountPaise, rupees}} from advance',
  changeToReturn: 'Change to return',
  paperWidth: '{{paperWidth}} mm',
  newSale: 'New sale',
};

export const hi: typeof en = {
  title: 'रसीद',
  saleSaved: 'बिल सेव हुआ',
  paid: {
    cash: '{{amountPaise, rupees}} नकद मिले',
    upi: '{{amountPaise, rupees}} UPI से मिले',
    card: '{{amountPaise, rupees}} कार्ड से मिले',
    bank: '{{amountPaise, rupees}} बैंक से मिले',
  },
  onCredit: '{{amountPaise, rupees}} उधार',
  fromAdvance: '{{amountPaise, rupees}} एडवांस से',
  changeToReturn: 'लौटाने हैं',
  paperWidth: '{{paperWidth}} मि.मी.',
  newSale: 'नई बिक्री',
};
