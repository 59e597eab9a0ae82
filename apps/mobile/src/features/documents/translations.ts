export const en = {
  emptyTitle: 'No bills yet',
  emptyMessage: 'Every sale that you complete is kept here.',
  statuses: { paid: 'Paid', partPaid: 'Part paid', final: 'Unpaid', cancelled: 'Cancelled', converted: 'Converted' },
};

export const hi: typeof en = {
  emptyTitle: 'अभी कोई बिल नहीं',
  emptyMessage: 'आपकी हर बिक्री यहाँ मिलेगी।',
  statuses: { paid: 'चुकता', partPaid: 'कुछ बाकी', final: 'बाकी', cancelled: 'रद्द', converted: 'बिल बना' },
};
