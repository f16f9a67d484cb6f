import { Accuracy } from 'expo-location'
import { locate } from '@/device/locate'
import { standIn } from './support/nativeModule'

const location = standIn('ExpoLocation', () => ({
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 52.09, longitude: -5.12 } })),
}))

it('asks the satellites for the position', async () => {
  expect(await locate()).toEqual({ lat: 52.09, lon: -5.12 })
  expect(location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Accuracy.High })
})

it('says that it was denied', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false })

  expect(await locate()).toBe('denied')
})

it('fails when the phone’s location is switched off', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'))

  await expect(locate()).rejects.toThrow('disabled')
})
