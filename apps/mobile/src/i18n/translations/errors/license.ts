export const en = {
  licenseExpired: 'Your license has ended, so this bill was not saved.',
};

export const hi: typeof en = {
  licenseExpired: 'आपका लाइसेंस खत्म हो गया है, इसलिए यह बिल सेव नहीं हुआ।',
};
