export const en = {
  insufficientStock:
    'The stock of {{productName}} is {{stockMilli, quantity}}, and this needs {{requiredMilli, quantity}}.',
  priceAboveMrp: '{{productName}} would cost {{pricePaise, rupees}}, above its MRP of {{mrpPaise, rupees}}.',
  duplicateBarcode: '{{productName}} already has this barcode.',
  stockUnitLocked: 'The unit cannot change, because stock is already counted in it.',
  serviceHasNoStock: 'A service has no stock.',
  duplicateCategory: 'There is already a category called {{categoryName}}.',
  importFileTooLarge: 'This file holds more than {{maxMegabyteCount}} MB. Split it into smaller files.',
  importTooManyRows: 'This file has more than {{maxRowCount}} rows. Split it into smaller files.',
  importDistantCell:
    'Cell {{cellReference}} is too far from the start of the sheet. Empty it or move it, then save the file again.',
  importFileUnreadable:
    'This file cannot be read. Save it as an Excel workbook (.xlsx) without a password, or as “CSV UTF-8”.',
  importUnclosedQuote: 'Row {{rowNumber}} has a stray quotation mark ("). Correct it and choose the file again.',
  importFileEmpty: 'This file has no rows to import.',
  importCancelled: 'The import was cancelled. Nothing was saved.',
};

export const hi: typeof en = {
  insufficientStock: '{{productName}} का स्टॉक {{stockMilli, quantity}} है, और {{requiredMilli, quantity}} चाहिए।',
  priceAboveMrp: '{{productName}} का दाम {{pricePaise, rupees}} होगा, जो MRP {{mrpPaise, rupees}} से ज़्यादा है।',
  duplicateBarcode: 'यह बारकोड पहले से {{productName}} का है।',
  stockUnitLocked: 'यूनिट नहीं बदल सकती, क्योंकि स्टॉक इसी में गिना जा चुका है।',
  serviceHasNoStock: 'सेवा का स्टॉक नहीं होता।',
  duplicateCategory: '{{categoryName}} नाम की श्रेणी पहले से है।',
  importFileTooLarge: 'इस फ़ाइल में {{maxMegabyteCount}} MB से ज़्यादा डेटा है। इसे छोटी फ़ाइलों में बाँटें।',
  importTooManyRows: 'इस फ़ाइल में {{maxRowCount}} से ज़्यादा पंक्तियाँ हैं। इसे छोटी फ़ाइलों में बाँटें।',
  importDistantCell: 'सेल {{cellReference}} शीट की शुरुआत से बहुत दूर है। उसे खाली करें या पास लाएँ, फिर फ़ाइल दोबारा सेव करें।',
  importFileUnreadable: 'यह फ़ाइल पढ़ी नहीं जा सकती। इसे बिना पासवर्ड की Excel फ़ाइल (.xlsx) या “CSV UTF-8” में सेव करें।',
  importUnclosedQuote: 'पंक्ति {{rowNumber}} में एक फ़ालतू उद्धरण चिह्न (") है। उसे ठीक करके फ़ाइल फिर चुनें।',
  importFileEmpty: 'इस फ़ाइल में इंपोर्ट करने को कोई पंक्ति नहीं है।',
  importCancelled: 'इंपोर्ट रद्द हुआ। कुछ सेव नहीं हुआ।',
};
