export const en = {
  permissionDenied: 'You are not allowed to do this. Ask the owner.',
  staffInactive: 'This user can no longer use the app. Switch user.',
  wrongPin: 'Wrong PIN. Tries left: {{remainingAttemptCount}}.',
  pinLocked: 'Too many wrong PINs. Wait a minute.',
  shopAlreadyExists: 'This phone already has a shop.',
};

export const hi: typeof en = {
  permissionDenied: 'आपको इसकी अनुमति नहीं है। मालिक से पूछें।',
  staffInactive: 'यह यूज़र अब ऐप नहीं चला सकता। यूज़र बदलें।',
  wrongPin: 'PIN गलत है। बची कोशिशें: {{remainingAttemptCount}}।',
  pinLocked: 'कई बार गलत PIN डाला गया। एक मिनट रुकें।',
  shopAlreadyExists: 'इस फ़ोन में पहले से एक दुकान है।',
};
