export const en = {
  unexpected: 'Something went wrong, and nothing was changed. Try again.',
  invalidInput: 'Some details are not valid, so nothing was saved. Check them and try again.',
  storageFull: 'The phone’s storage is full, so this was not saved. Delete some videos or photos, then try again.',
  databaseCorrupt: 'The shop’s data on this phone is damaged, so this did not work. Restore a backup.',
  recordNotFound: 'This entry is not on this phone.',
};

export const hi: typeof en = {
  unexpected: 'कुछ गड़बड़ हुई, और कुछ भी बदला नहीं गया। फिर कोशिश करें।',
  invalidInput: 'कुछ जानकारी सही नहीं है, इसलिए कुछ सेव नहीं हुआ। जाँचकर फिर कोशिश करें।',
  storageFull: 'फ़ोन की मेमोरी भर गई है, इसलिए यह सेव नहीं हुआ। कुछ वीडियो या फ़ोटो हटाकर फिर कोशिश करें।',
  databaseCorrupt: 'इस फ़ोन में दुकान का डेटा खराब हो गया है, इसलिए यह नहीं हो सका। बैकअप वापस लाएँ।',
  recordNotFound: 'यह एंट्री इस फ़ोन में नहीं है।',
};
