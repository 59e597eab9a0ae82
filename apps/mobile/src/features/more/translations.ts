export const en = {
  editShop: 'Edit shop profile',
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
};

export const hi: typeof en = {
  editShop: 'दुकान की जानकारी बदलें',
  language: 'भाषा',
  theme: 'थीम',
  themes: { system: 'फ़ोन जैसी', light: 'लाइट', dark: 'डार्क' },
};
