import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, QrScannerProps } from '../camera';

function QrScanner({ onScan, onError }: QrScannerProps): ReactElement {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const systemCamera: Camera = {
  QrScanner,
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  openSystemSettings: openSettings,
};
