import type { DevicePermission } from './device-permission';

export interface DailyNotification {
  id: string;
  title: string;
  body: string;
  /** From 0 to 23, on the phone's clock. */
  hour: number;
}

/** Local notifications, which the system shows even while the app is closed. */
export interface Notifier {
  permission: DevicePermission;
  /** Replaces the scheduled notification that has the same id. */
  scheduleDailyNotification(notification: DailyNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports the tap that started the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
