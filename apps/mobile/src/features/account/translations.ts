export const en = {
  title: 'Owner sign-in',
  purpose: 'Needed only for vouchers and cloud backup.',
  email: 'Email address',
  sendCode: 'Email me a code',
  codeSent: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
  code: 'Code from the email',
  signIn: 'Sign in',
  resend: 'Get a new code',
  unavailable: 'Sign-in unavailable',
  unavailableHint: 'This step needs internet. Billing works without it.',
};

export const hi: typeof en = {
  title: 'मालिक का साइन इन',
  purpose: 'सिर्फ़ वाउचर और क्लाउड बैकअप के लिए चाहिए।',
  email: 'ईमेल',
  sendCode: 'ईमेल पर कोड भेजें',
  codeSent: '{{email}} पर 6 अंकों का कोड भेजा है। यह 10 मिनट चलेगा।',
  code: 'ईमेल में आया कोड',
  signIn: 'साइन इन करें',
  resend: 'नया कोड मँगाएँ',
  unavailable: 'साइन इन उपलब्ध नहीं',
  unavailableHint: 'इसके लिए इंटरनेट चाहिए। बिल इसके बिना भी बनेंगे।',
};
