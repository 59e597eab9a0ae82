import type { ComponentType } from 'react';
import type { DevicePermission } from './device-permission';

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  onReady: () => void;
  /** Called again and again while a code stays in view. */
  onCodeDetected: (code: string) => void;
  onError: () => void;
}

export interface BarcodeScanner {
  permission: DevicePermission;
  /** Fills its parent with the back camera's picture. */
  Camera: ComponentType<BarcodeCameraProps>;
}
