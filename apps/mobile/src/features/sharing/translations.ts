export const en = {
  pdfFailed: 'The PDF did not open. Check that the phone has free storage, then try again.',
  sharePdf: 'Share PDF',
  channel: 'Send by',
  open: { whatsapp: 'Open WhatsApp', sms: 'Open SMS' },
  attachPdf: 'Attach PDF',
  phone: 'Customer’s mobile number',
  message: 'Message',
  missingPhone: '{{partyName}} has no phone number.',
  addPhone: 'Add number',
  smsFallback: 'WhatsApp is not on this phone, so the message will open as an SMS.',
  unavailable: {
    whatsapp: 'This phone has no WhatsApp and cannot send SMS. Install WhatsApp and try again.',
    sms: 'This phone cannot send SMS. Try WhatsApp.',
  },
  send: 'Send',
  statement: { share: 'Share statement', send: 'Send statement', entryCount: 'Entries' },
};

export const hi: typeof en = {
  pdfFailed: 'PDF नहीं खुली। देखें कि फ़ोन में जगह खाली है, फिर कोशिश करें।',
  sharePdf: 'PDF भेजें',
  channel: 'किससे भेजें',
  open: { whatsapp: 'WhatsApp खोलें', sms: 'SMS खोलें' },
  attachPdf: 'साथ में PDF भेजें',
  phone: 'ग्राहक का मोबाइल नंबर',
  message: 'मैसेज',
  missingPhone: '{{partyName}} का फ़ोन नंबर नहीं है।',
  addPhone: 'नंबर जोड़ें',
  smsFallback: 'इस फ़ोन में WhatsApp नहीं है, इसलिए मैसेज SMS में खुलेगा।',
  unavailable: {
    whatsapp: 'इस फ़ोन में WhatsApp नहीं है और SMS भी नहीं जा सकता। WhatsApp इंस्टॉल करके फिर कोशिश करें।',
    sms: 'इस फ़ोन से SMS नहीं जा सकता। WhatsApp से भेजें।',
  },
  send: 'भेजें',
  statement: { share: 'खाते का ब्योरा भेजें', send: 'ब्योरा भेजें', entryCount: 'लेन-देन' },
};
