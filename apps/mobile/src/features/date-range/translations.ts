export const en = {
  label: 'Date',
  allDates: 'All dates',
  presets: {
    today: 'Today',
    thisWeek: 'This week',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    thisQuarter: 'This quarter',
    lastQuarter: 'Last quarter',
    thisFinancialYear: 'This financial year',
    lastFinancialYear: 'Last financial year',
  },
  custom: 'Choose dates',
  chooseStart: 'Tap the first day, then the last.',
  chooseEnd: 'Now tap the last day.',
  apply: 'Show {{rangeText}}',
};

export const hi: typeof en = {
  label: 'तारीख',
  allDates: 'सभी तारीखें',
  presets: {
    today: 'आज',
    thisWeek: 'इस हफ़्ते',
    thisMonth: 'इस महीने',
    lastMonth: 'पिछले महीने',
    thisQuarter: 'इस तिमाही',
    lastQuarter: 'पिछली तिमाही',
    thisFinancialYear: 'इस वित्त वर्ष',
    lastFinancialYear: 'पिछला वित्त वर्ष',
  },
  custom: 'तारीखें चुनें',
  chooseStart: 'पहला दिन चुनें, फिर आखिरी।',
  chooseEnd: 'अब आखिरी दिन चुनें।',
  apply: '{{rangeText}} दिखाएँ',
};
