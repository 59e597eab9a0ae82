import type { Language } from '@pos/domain';

const en = {
  formatGreeting: (partyName: string) => `Namaste ${partyName},`,
  formatDues: (amount: string, shopName: string) => `Your balance at ${shopName} is ${amount}.`,
  formatInvoiceDues: (amount: string, shopName: string, number: string) =>
    `${amount} is pending on bill ${number} from ${shopName}.`,
  formatOverdueBill: (amount: string, dueDate: string) => `${amount}, due on ${dueDate}`,
  formatOmittedCount: (count: number) => `and ${count} more`,
  otherDues: 'Other dues',
  payByUpi: 'Pay by UPI',
  paymentRequest: 'Please pay when you can. Thank you.',
};

const hi: typeof en = {
  formatGreeting: (partyName) => `नमस्ते ${partyName} जी,`,
  formatDues: (amount, shopName) => `${shopName} पर आपके ${amount} बाकी हैं।`,
  formatInvoiceDues: (amount, shopName, number) => `${shopName} के बिल ${number} के ${amount} बाकी हैं।`,
  formatOverdueBill: (amount, dueDate) => `${amount}, ${dueDate} तक देने थे`,
  formatOmittedCount: (count) => `और ${count} अन्य`,
  otherDues: 'अन्य बकाया',
  payByUpi: 'UPI से भुगतान करें',
  paymentRequest: 'कृपया भुगतान कर दें। धन्यवाद।',
};

export const PHRASES: Record<Language, typeof en> = { en, hi };
