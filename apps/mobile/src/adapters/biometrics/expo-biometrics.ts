import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Biometrics } from '../../services';

// Android's weak class includes face unlock that a photograph can pass.
export const expoBiometrics: Biometrics = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
  async authenticateUser(prompt) {
    const { success } = await authenticateAsync({
      ...prompt,
      biometricsSecurityLevel: 'strong',
      // Staff may know the phone's own passcode.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return success;
  },
};
