import { Camera, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet } from 'react-native';

import type { ScannerPreviewProps, ScannerService } from '../scanner';

function CameraPreview({ isTorchOn, onScan, onError }: ScannerPreviewProps) {
  useKeepAwake();

  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      enableTorch={isTorchOn}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const scanner: ScannerService = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  checkPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
};
