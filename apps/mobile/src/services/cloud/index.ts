import type { BackendServices, SecureStore, WebApiService } from '@pos/domain';

export interface NetworkMonitor {
  /** Calls `listener` when the phone gains a connection. Returns a function that unsubscribes. */
  subscribeToReconnect(listener: () => void): () => void;
}

export interface CloudServices extends BackendServices {
  webApiService: WebApiService;
  secureStore: SecureStore;
  networkMonitor: NetworkMonitor;
  /** Tells the owner's phones apart. */
  deviceName: string;
}
