import type { DevicePermission } from '@pos/mobile/src/services';
import type { ConditionsStore } from '../conditions';

export function createFakePermission(conditions: ConditionsStore): DevicePermission {
  const isGranted = async () => !conditions.getState().arePermissionsDenied;
  return { isGranted, request: isGranted };
}
