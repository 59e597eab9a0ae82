import { createScanDebouncer } from '@pos/domain';
import { useState } from 'react';
import { useServices, type BarcodeCameraProps } from '../../services';

export interface ScannerCameraProps {
  onCode: (code: string) => void;
  /** Ignores the codes that come into view, for as long as a sheet asks about the last one. */
  isPaused?: boolean;
  /** A code that was handled before the camera started, and that may still be in view. */
  handledCode?: string | null;
}

/** Reports a code once, however long it stays in view. */
export function ScannerCamera({
  onCode,
  isPaused,
  handledCode,
  ...cameraProps
}: ScannerCameraProps & Pick<BarcodeCameraProps, 'isTorchOn' | 'onError'>) {
  const { barcodeScanner, clock } = useServices();
  const [recordSighting] = useState(createScanDebouncer);

  function handleReady() {
    if (handledCode) recordSighting(handledCode, clock.getTimestamp());
  }

  function handleCodeDetected(code: string) {
    const isNewScan = recordSighting(code, clock.getTimestamp());
    if (isNewScan && !isPaused) onCode(code);
  }

  return <barcodeScanner.Camera onReady={handleReady} onCodeDetected={handleCodeDetected} {...cameraProps} />;
}
