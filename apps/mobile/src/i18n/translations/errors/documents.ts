export const en = {
  documentEmpty: 'Add at least one item.',
  documentTooLarge:
    'A bill can have at most {{maxLineCount}} items, 10 lakh of each, and a total of {{maxTotalPaise, rupees}}.',
  totalChanged: 'A price has changed, so the bill was not saved. The total is now {{totalPaise, rupees}}.',
  paymentExceedsDues: 'The payment is more than the {{maxPaise, rupees}} that is due. Nothing was saved.',
  customerRequired: 'Choose a customer to give credit. The bill is not saved yet.',
  dueDateBeforeDate: 'The due date cannot be before the bill’s date.',
};

export const hi: typeof en = {
  documentEmpty: 'कम से कम एक सामान जोड़ें।',
  documentTooLarge:
    'एक बिल में {{maxLineCount}} सामान, हर एक की मात्रा 10 लाख और कुल {{maxTotalPaise, rupees}} तक ही हो सकता है।',
  totalChanged: 'एक दाम बदल गया है, इसलिए बिल सेव नहीं हुआ। अब कुल {{totalPaise, rupees}} है।',
  paymentExceedsDues: 'भुगतान बकाया {{maxPaise, rupees}} से ज़्यादा है। कुछ सेव नहीं हुआ।',
  customerRequired: 'उधार देने के लिए ग्राहक चुनें। बिल अभी सेव नहीं हुआ है।',
  dueDateBeforeDate: 'भुगतान की तारीख बिल की तारीख से पहले नहीं हो सकती।',
};
