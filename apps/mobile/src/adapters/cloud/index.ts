import { createBackendClient, webApiClient } from '@pos/api-clients';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { CloudServices } from '../../services';
import { expoNetworkMonitor } from './expo-network-monitor';
import { expoSecureStore } from './expo-secure-store';

export const nativeCloudServices: CloudServices = {
  ...createBackendClient({ baseUrl: process.env.EXPO_PUBLIC_BACKEND_URL, secureStore: expoSecureStore }),
  webApiService: webApiClient,
  secureStore: expoSecureStore,
  networkMonitor: expoNetworkMonitor,
  deviceName: Constants.deviceName || Platform.OS,
};
