export const en = {
  editShop: 'Edit shop profile',
  reports: 'Reports',
  purchases: 'Purchases',
  expenses: 'Expenses',
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
};

export const hi: typeof en = {
  editShop: 'दुकान की जानकारी बदलें',
  reports: 'रिपोर्ट',
  purchases: 'खरीद',
  expenses: 'खर्च',
  language: 'भाषा',
  theme: 'थीम',
  themes: { system: 'फ़ोन जैसी', light: 'लाइट', dark: 'डार्क' },
};
