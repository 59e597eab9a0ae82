export const en = {
  insufficientStock:
    'The stock of {{productName}} is {{stockMilli, quantity}}, and this needs {{requiredMilli, quantity}}.',
  priceAboveMrp: '{{productName}} would cost {{pricePaise, rupees}}, above its MRP of {{mrpPaise, rupees}}.',
  duplicateBarcode: '{{productName}} already has this barcode.',
  stockUnitLocked: 'The unit cannot change, because stock is already counted in it.',
  serviceHasNoStock: 'A service has no stock.',
};

export const hi: typeof en = {
  insufficientStock: '{{productName}} का स्टॉक {{stockMilli, quantity}} है, और {{requiredMilli, quantity}} चाहिए।',
  priceAboveMrp: '{{productName}} का दाम {{pricePaise, rupees}} होगा, जो MRP {{mrpPaise, rupees}} से ज़्यादा है।',
  duplicateBarcode: 'यह बारकोड पहले से {{productName}} का है।',
  stockUnitLocked: 'यूनिट नहीं बदल सकती, क्योंकि स्टॉक इसी में गिना जा चुका है।',
  serviceHasNoStock: 'सेवा का स्टॉक नहीं होता।',
};
