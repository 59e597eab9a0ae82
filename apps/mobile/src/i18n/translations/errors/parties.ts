export const en = {
  duplicatePhone: '{{partyName}} already has this phone number.',
  partyTypeMismatch: '{{partyName}} cannot be used here. Sales need a customer, and purchases a supplier.',
};

export const hi: typeof en = {
  duplicatePhone: 'यह फ़ोन नंबर पहले से {{partyName}} का है।',
  partyTypeMismatch: '{{partyName}} को यहाँ नहीं चुन सकते। बिक्री के लिए ग्राहक और खरीद के लिए सप्लायर चाहिए।',
};
