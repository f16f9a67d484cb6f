import * as Location from 'expo-location'
import type { Locate } from '@/core/services'

export const locate: Locate = async () => {
  const { granted } = await Location.requestForegroundPermissionsAsync()
  if (!granted) return 'denied'
  // Lower accuracies rely on masts and Wi-Fi, which a bee yard may not have.
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
  return { lat: coords.latitude, lon: coords.longitude }
}
