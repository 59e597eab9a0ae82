export const en = {
  statuses: { trial: 'Trial', active: 'License', expired: 'License' },
  ended: 'Ended',
  daysLeft_one: '{{status}}: {{count}} day left',
  daysLeft_other: '{{status}}: {{count}} days left',
  validUntil: 'Valid until {{validUntil, date}}',
  expiredTitle: 'Your license has ended',
  expiredMessage: 'New bills need a valid license.',
  dataIsSafe: 'Your data is safe. You can still view everything.',
};

export const hi: typeof en = {
  statuses: { trial: 'ट्रायल', active: 'लाइसेंस', expired: 'लाइसेंस' },
  ended: 'खत्म',
  daysLeft_one: '{{status}}: {{count}} दिन बाकी',
  daysLeft_other: '{{status}}: {{count}} दिन बाकी',
  validUntil: '{{validUntil, date}} तक मान्य',
  expiredTitle: 'आपका लाइसेंस खत्म हो गया है',
  expiredMessage: 'नए बिल के लिए चालू लाइसेंस चाहिए।',
  dataIsSafe: 'आपका डेटा सुरक्षित है। आप अब भी सब कुछ देख सकते हैं।',
};
