import { Camera, CameraView } from 'expo-camera'
import type { Scanner } from '@/core/services'

export const scanner: Scanner = {
  askPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder: ({ onScan }) => (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  ),
}
