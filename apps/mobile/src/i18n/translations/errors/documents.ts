export const en = {
  documentEmpty: 'Add at least one item.',
  documentTooLarge:
    'A bill can have at most {{maxLineCount}} items, 10 lakh of each, and a total of {{maxTotalPaise, rupees}}.',
  totalChanged: 'A price has changed, so the bill was not saved. The total is now {{totalPaise, rupees}}.',
  paymentExceedsDues: 'The payment is more than the {{maxPaise, rupees}} that is due. Nothing was saved.',
  customerRequired: 'Choose a customer to give credit. The bill is not saved yet.',
  supplierRequired: 'Choose a supplier first.',
  dueDateBeforeDate: 'The due date cannot be before the bill’s date.',
  dateInFuture: 'The date cannot be after today.',
  monthFiled:
    '{{date, date}} is in a month whose GST is filed, so nothing in it can be added, corrected or cancelled. Use a later date, or make a credit note.',
  monthNotEnded: 'A month can be marked as filed only after it ends.',
  alreadyCancelled: 'This entry is already cancelled.',
  documentCancelled: '{{number}} is already cancelled.',
  documentConverted: '{{number}} is already converted. Cancel its bill or delete its draft first.',
  documentHasNotes: '{{noteNumber}} was made against this bill. Cancel {{noteNumber}} first.',
  returnExceedsQuantity: 'Only {{remainingMilli, quantity}} of {{itemName}} can still be returned on this bill.',
  creditExceedsAmount: 'Only {{remainingPaise, rupees}} of {{itemName}} is left on this bill.',
  roundOffTooLarge: 'The round off can be at most {{maxPaise, rupees}}. Check the prices and GST rates.',
  numberAlreadyUsed: 'Numbers up to {{lastSequenceNumber}} are already used. Enter a higher one.',
  duplicatePrefix: 'Another kind of document already uses {{prefix}}. Choose different letters.',
  gstExceedsAmount: 'The GST cannot be more than the amount.',
};

export const hi: typeof en = {
  documentEmpty: 'कम से कम एक सामान जोड़ें।',
  documentTooLarge:
    'एक बिल में {{maxLineCount}} सामान, हर एक की मात्रा 10 लाख और कुल {{maxTotalPaise, rupees}} तक ही हो सकता है।',
  totalChanged: 'एक दाम बदल गया है, इसलिए बिल सेव नहीं हुआ। अब कुल {{totalPaise, rupees}} है।',
  paymentExceedsDues: 'भुगतान बकाया {{maxPaise, rupees}} से ज़्यादा है। कुछ सेव नहीं हुआ।',
  customerRequired: 'उधार देने के लिए ग्राहक चुनें। बिल अभी सेव नहीं हुआ है।',
  supplierRequired: 'पहले सप्लायर चुनें।',
  dueDateBeforeDate: 'भुगतान की तारीख बिल की तारीख से पहले नहीं हो सकती।',
  dateInFuture: 'तारीख आज के बाद की नहीं हो सकती।',
  monthFiled:
    '{{date, date}} वाले महीने का GST फ़ाइल हो चुका है, इसलिए उसमें कुछ जोड़, सुधार या रद्द नहीं कर सकते। बाद की तारीख चुनें, या क्रेडिट नोट बनाएँ।',
  monthNotEnded: 'महीना खत्म होने के बाद ही उसे फ़ाइल हुआ मान सकते हैं।',
  alreadyCancelled: 'यह एंट्री पहले ही रद्द हो चुकी है।',
  documentCancelled: '{{number}} पहले ही रद्द हो चुका है।',
  documentConverted: '{{number}} का बिल बन चुका है। पहले वह बिल रद्द करें या उसका ड्राफ़्ट मिटाएँ।',
  documentHasNotes: 'इस बिल पर {{noteNumber}} बना है। पहले {{noteNumber}} रद्द करें।',
  returnExceedsQuantity: 'इस बिल पर {{itemName}} अब {{remainingMilli, quantity}} ही वापस हो सकता है।',
  creditExceedsAmount: 'इस बिल पर {{itemName}} के {{remainingPaise, rupees}} ही बचे हैं।',
  roundOffTooLarge: 'राउंड ऑफ़ {{maxPaise, rupees}} तक ही हो सकता है। दाम और GST दर जाँच लें।',
  numberAlreadyUsed: '{{lastSequenceNumber}} तक के नंबर लग चुके हैं। इससे बड़ा नंबर लिखें।',
  duplicatePrefix: '{{prefix}} किसी और तरह के बिल में लगा है। दूसरे अक्षर चुनें।',
  gstExceedsAmount: 'GST रकम से ज़्यादा नहीं हो सकता।',
};
