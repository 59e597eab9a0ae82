export const en = {
  duplicatePhone: '{{partyName}} already has this phone number.',
  partyTypeMismatch: '{{partyName}} cannot be used here. Sales need a customer, and purchases a supplier.',
  partyHasBalance: '{{partyName}} still has a balance. Settle it before archiving.',
  refundExceedsPaid: 'Only {{maxPaise, rupees}} was paid in advance, so no more can be refunded.',
  writeOffExceedsBalance: 'Only {{maxPaise, rupees}} is owed, so no more can be written off.',
  paymentRefunded: 'This payment was refunded. Cancel the refund first.',
  walkInRefundRequired: 'A walk-in customer has no account to keep an advance in, so the money must be refunded.',
};

export const hi: typeof en = {
  duplicatePhone: 'यह फ़ोन नंबर पहले से {{partyName}} का है।',
  partyTypeMismatch: '{{partyName}} को यहाँ नहीं चुन सकते। बिक्री के लिए ग्राहक और खरीद के लिए सप्लायर चाहिए।',
  partyHasBalance: '{{partyName}} का हिसाब अभी बाकी है। आर्काइव करने से पहले उसे बराबर करें।',
  refundExceedsPaid: 'एडवांस {{maxPaise, rupees}} ही है, इससे ज़्यादा वापस नहीं हो सकता।',
  writeOffExceedsBalance: 'बकाया {{maxPaise, rupees}} ही है, इससे ज़्यादा माफ़ नहीं हो सकता।',
  paymentRefunded: 'यह भुगतान लौटाया जा चुका है। पहले रिफ़ंड रद्द करें।',
  walkInRefundRequired: 'आम ग्राहक का खाता नहीं होता, इसलिए पैसे लौटाने ही होंगे।',
};
