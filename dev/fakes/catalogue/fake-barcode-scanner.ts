import type { BarcodeCameraProps, DevicePermission } from '@pos/mobile/src/services';
import { useEffect, useEffectEvent } from 'react';
import { createStore } from 'zustand';

/** `showCode` puts a code in front of the camera for one frame. `openCamera` holds null while none is open. */
export function createFakeBarcodeScanner(permission: DevicePermission) {
  const openCamera = createStore<BarcodeCameraProps | null>(() => null);

  function Camera(props: BarcodeCameraProps) {
    const reportReady = useEffectEvent(props.onReady);
    useEffect(() => reportReady(), []);
    useEffect(() => {
      openCamera.setState(props, true);
      return () => openCamera.setState(null, true);
    }, [props]);
    return null;
  }

  return { permission, Camera, openCamera, showCode: (code: string) => openCamera.getState()?.onCodeDetected(code) };
}
