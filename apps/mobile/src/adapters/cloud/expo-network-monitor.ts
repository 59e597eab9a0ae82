import { addNetworkStateListener } from 'expo-network';
import type { NetworkMonitor } from '../../services';

export const expoNetworkMonitor: NetworkMonitor = {
  subscribeToReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
    return () => subscription.remove();
  },
};
