import type { DailyNotification, DevicePermission } from '@pos/mobile/src/services';
import { createStore } from 'zustand';

export function createFakeNotifier(permission: DevicePermission) {
  const scheduledNotifications = createStore<DailyNotification[]>(() => []);
  const tapListeners = new Set<(id: string) => void>();
  const listOthers = (id: string) => scheduledNotifications.getState().filter((other) => other.id !== id);
  return {
    permission,
    scheduledNotifications,
    scheduleDailyNotification: async (notification: DailyNotification) =>
      scheduledNotifications.setState([...listOthers(notification.id), notification], true),
    cancelNotification: async (id: string) => scheduledNotifications.setState(listOthers(id), true),
    subscribeToTaps(listener: (id: string) => void) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    tapNotification: (id: string) => tapListeners.forEach((listener) => listener(id)),
  };
}
