export const en = {
  permissionDenied: 'You are not allowed to do this. Ask the owner.',
  staffInactive: 'This user can no longer use the app. Switch user.',
  staffNameTaken: '{{name}} is already on your staff. Add a surname or an initial.',
  ownerProtected: 'The owner always has full access, and changes their own PIN in App lock.',
  wrongRecoveryCode: 'This is not your recovery code. Check each letter and digit.',
  recoveryEmailMissing: 'No email is linked on this phone. Use your recovery code.',
  wrongPin: 'Wrong PIN. Tries left: {{remainingAttemptCount}}.',
  pinLocked: 'Too many wrong PINs. Wait a minute.',
  shopAlreadyExists: 'This phone already has a shop.',
};

export const hi: typeof en = {
  permissionDenied: 'आपको इसकी अनुमति नहीं है। मालिक से पूछें।',
  staffInactive: 'यह यूज़र अब ऐप नहीं चला सकता। यूज़र बदलें।',
  staffNameTaken: '{{name}} पहले से स्टाफ़ में हैं। सरनेम भी लिखें।',
  ownerProtected: 'मालिक के पास हमेशा पूरी अनुमति रहती है। वे अपना PIN ऐप लॉक में बदलते हैं।',
  wrongRecoveryCode: 'यह आपका रिकवरी कोड नहीं है। हर अक्षर और अंक जाँचें।',
  recoveryEmailMissing: 'इस फ़ोन से कोई ईमेल नहीं जुड़ा है। रिकवरी कोड डालें।',
  wrongPin: 'PIN गलत है। बची कोशिशें: {{remainingAttemptCount}}।',
  pinLocked: 'कई बार गलत PIN डाला गया। एक मिनट रुकें।',
  shopAlreadyExists: 'इस फ़ोन में पहले से एक दुकान है।',
};
