import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { randomUUID } from 'expo-crypto'
import { getCalendars, getLocales } from 'expo-localization'
import * as SplashScreen from 'expo-splash-screen'
import type { Services } from '@/core/services'
import { createApp } from '@/createApp'
import { onWake } from '@/device/background'
import { confirm } from '@/device/confirm'
import { crop } from '@/device/crop'
import { databases } from '@/device/databases'
import { DatePicker } from '@/device/DatePicker'
import { diagnostics, reportUncaughtErrors } from '@/device/diagnostics'
import { haptic, setAppearance } from '@/device/feel'
import { files } from '@/device/files'
import { locate } from '@/device/locate'
import { onReconnect, serverAt } from '@/device/network'
import { notifications } from '@/device/notifications'
import { photoFolder } from '@/device/photoFolder'
import { photoPicker } from '@/device/photoPicker'
import { printer } from '@/device/printer'
import { scanner } from '@/device/scanner'
import { secrets } from '@/device/secrets'
import { shrinkPhoto } from '@/device/shrinkPhoto'
import { removeTemporaryFiles } from '@/device/temporaryFiles'

reportUncaughtErrors()
void SplashScreen.preventAutoHideAsync()

const services: Services = {
  ...diagnostics,
  server: serverAt(process.env.EXPO_PUBLIC_SERVER_URL),
  onReconnect,
  onWake,
  databases,
  secrets,
  storage: AsyncStorage,
  newId: randomUUID,
  languageTags: getLocales().map(({ languageTag }) => languageTag),
  region: getLocales()[0].regionCode,
  hour12: getCalendars()[0].uses24hourClock === false,
  hideSplash: SplashScreen.hide,
  setAppearance,
  confirm,
  DatePicker,
  haptic,
  locate,
  photoPicker,
  shrinkPhoto,
  photoFolder,
  crop,
  notifications,
  scanner,
  printer,
  files,
  removeTemporaryFiles,
}

registerRootComponent(createApp(services, { context: require.context('./src/app') }))
