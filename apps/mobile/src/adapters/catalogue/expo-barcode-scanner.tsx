import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { BarcodeCameraProps, BarcodeScanner } from '../../services';

// QR codes are absent because many packs print a promotional one beside the barcode.
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'code93', 'itf14'],
};

function BarcodeCamera({ isTorchOn, onReady, onCodeDetected, onError }: BarcodeCameraProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onCameraReady={onReady}
      onBarcodeScanned={({ data }) => onCodeDetected(data)}
      onMountError={onError}
    />
  );
}

export const expoBarcodeScanner: BarcodeScanner = {
  permission: {
    isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
    request: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  },
  Camera: BarcodeCamera,
};
