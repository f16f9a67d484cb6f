import { render, screen } from '@testing-library/react-native'
import { scanner } from '@/device/scanner'
import { standIn } from './support/nativeModule'

const camera = standIn('ExpoCamera', () => ({ requestCameraPermissionsAsync: jest.fn() }))

it.each([true, false])('says whether the camera is allowed: %s', async (granted) => {
  camera.requestCameraPermissionsAsync.mockResolvedValue({ granted })

  expect(await scanner.askPermission()).toBe(granted)
})

it('looks only for QR codes, and reports their text', () => {
  const onScan = jest.fn()
  render(<scanner.Viewfinder onScan={onScan} />)
  const { barcodeScannerSettings, onBarcodeScanned } = screen.root.props

  onBarcodeScanned({ nativeEvent: { type: 'qr', data: 'H1' } })

  expect(barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] })
  expect(onScan).toHaveBeenCalledWith('H1')
})
