export const en = {
  headline: 'Bills, stock and udhaar.\nNo internet needed.',
  introduction: 'Add your shop name, choose a PIN and make your first GST bill.',
  language: 'Language · भाषा',
  start: 'Set up my shop',
  step: 'Step {{stepNumber}} of {{stepCount}}',
  shop: { title: 'Your shop', message: 'This is printed at the top of every bill.', next: 'Next: choose a PIN' },
  owner: {
    title: 'You and your PIN',
    message: 'The PIN opens the app and approves your staff’s actions.',
    next: 'Next: recovery code',
  },
  recovery: {
    title: 'Write this code down',
    message: 'It resets your PIN if you ever forget it.',
    next: 'I have written it down',
  },
  ownerName: 'Your name',
  pin: 'PIN (4 to 6 digits)',
  pinConfirmation: 'Repeat the PIN',
};

export const hi: typeof en = {
  headline: 'बिल, स्टॉक और उधार।\nबिना इंटरनेट के।',
  introduction: 'दुकान का नाम लिखें, PIN चुनें और पहला GST बिल बनाएँ।',
  language: 'Language · भाषा',
  start: 'मेरी दुकान बनाएँ',
  step: 'चरण {{stepNumber}} / {{stepCount}}',
  shop: { title: 'आपकी दुकान', message: 'यह हर बिल के ऊपर छपेगा।', next: 'आगे: PIN चुनें' },
  owner: { title: 'आप और आपका PIN', message: 'PIN से ऐप खुलता है और स्टाफ़ के काम को मंज़ूरी मिलती है।', next: 'आगे: रिकवरी कोड' },
  recovery: { title: 'यह कोड लिख लें', message: 'PIN भूलने पर इसी से नया PIN बनेगा।', next: 'मैंने लिख लिया है' },
  ownerName: 'आपका नाम',
  pin: 'PIN (4 से 6 अंक)',
  pinConfirmation: 'PIN दोबारा लिखें',
};
