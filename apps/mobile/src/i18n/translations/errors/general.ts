export const en = {
  unexpected: 'Something went wrong, and nothing was changed. Try again.',
  invalidInput: 'Some details are not valid, so nothing was saved. Check them and try again.',
  recordNotFound: 'This entry is not on this phone.',
};

export const hi: typeof en = {
  unexpected: 'कुछ गड़बड़ हुई, और कुछ भी बदला नहीं गया। फिर कोशिश करें।',
  invalidInput: 'कुछ जानकारी सही नहीं है, इसलिए कुछ सेव नहीं हुआ। जाँचकर फिर कोशिश करें।',
  recordNotFound: 'यह एंट्री इस फ़ोन में नहीं है।',
};
