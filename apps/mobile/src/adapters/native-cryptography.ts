import type { Cryptography } from '@pos/database';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';
import { pbkdf2 } from 'react-native-quick-crypto';

export const nativeCryptography: Cryptography = {
  // expo-crypto's getRandomBytes can fall back to Math.random in a development build.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  deriveKey: (secret, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      pbkdf2(secret, salt, iterationCount, 32, 'sha256', (error, key) => {
        if (key) resolve(key.toString('hex'));
        else reject(new Error('pbkdf2 failed', { cause: error }));
      });
    }),
};
