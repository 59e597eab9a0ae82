/** A permission of the operating system. */
export interface DevicePermission {
  isGranted(): Promise<boolean>;
  /** Shows the system's prompt while the system still allows one, and returns whether the permission is granted. */
  request(): Promise<boolean>;
}
