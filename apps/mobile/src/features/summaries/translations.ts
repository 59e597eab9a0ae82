export const en = {
  title: 'Adding up your bills',
  message: 'You can go back and keep billing. This continues meanwhile.',
};

export const hi: typeof en = {
  title: 'आपके बिल जोड़े जा रहे हैं',
  message: 'आप वापस जाकर बिल बनाते रह सकते हैं। यह काम चलता रहेगा।',
};
