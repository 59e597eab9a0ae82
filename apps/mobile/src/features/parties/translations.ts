export const en = {
  searchPlaceholder: 'Name or phone',
  youWillGet: 'You will get',
  youWillGive: 'You will give',
  choose: { customer: 'Choose customer', supplier: 'Choose supplier' },
  create: { customer: 'New customer', supplier: 'New supplier' },
  emptyTitle: { customer: 'No customers yet', supplier: 'No suppliers yet' },
  emptyMessage: 'A name is enough to start an account.',
  noResultsTitle: 'No “{{searchText}}” here',
  noResultsMessage: 'Check the spelling, or add the name now.',
  name: 'Name',
  phone: 'Phone (optional)',
  gstin: 'GSTIN (optional)',
};

export const hi: typeof en = {
  searchPlaceholder: 'नाम या फ़ोन',
  youWillGet: 'लेने हैं',
  youWillGive: 'देने हैं',
  choose: { customer: 'ग्राहक चुनें', supplier: 'सप्लायर चुनें' },
  create: { customer: 'नया ग्राहक', supplier: 'नया सप्लायर' },
  emptyTitle: { customer: 'अभी कोई ग्राहक नहीं', supplier: 'अभी कोई सप्लायर नहीं' },
  emptyMessage: 'खाता खोलने के लिए नाम ही काफ़ी है।',
  noResultsTitle: '“{{searchText}}” नहीं मिला',
  noResultsMessage: 'नाम जाँच लें, या अभी जोड़ें।',
  name: 'नाम',
  phone: 'फ़ोन (वैकल्पिक)',
  gstin: 'GSTIN (वैकल्पिक)',
};
