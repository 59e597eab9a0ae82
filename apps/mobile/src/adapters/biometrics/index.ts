import type { BiometricsServices } from '../../services';
import { expoAppSwitcher } from './expo-app-switcher';
import { expoBiometrics } from './expo-biometrics';

export const nativeBiometricsServices: BiometricsServices = {
  biometrics: expoBiometrics,
  appSwitcher: expoAppSwitcher,
};
