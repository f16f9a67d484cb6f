import '@expo/metro-runtime'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { keepErrors } from '@/core/diagnostics'
import type { Services } from '@/core/services'
import { createApp } from '@/createApp'
import { databases } from '@/device/databases'
import { serverAt } from '@/device/network'
import { SERVER_PORT } from '../ports'
import { crop } from './crop'
import { confirm, DatePicker } from './dialogs'
import { files } from './files'
import { hideFocusRings, locate, onReconnect } from './surroundings'
import { notifications } from './notifications'
import { photoFolder, photoPicker, shrinkPhoto } from './photos'
import { printer } from './printer'
import { scanner } from './scanner'

const nothing = (): void => undefined

const services: Services = {
  ...keepErrors(AsyncStorage, 'Broodbook in the browser preview'),
  // Tests run servers of their own, and leave the address here.
  server: serverAt(
    localStorage.getItem('serverUrl') ?? `http://${location.hostname}:${SERVER_PORT}`,
  ),
  onReconnect,
  onWake: () => undefined,
  databases,
  secrets: AsyncStorage,
  storage: AsyncStorage,
  newId: () => crypto.randomUUID(),
  languageTags: [...navigator.languages],
  region: new Intl.Locale(navigator.language).region ?? null,
  hour12: new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12 === true,
  hideSplash: nothing,
  setAppearance: nothing,
  confirm,
  DatePicker,
  haptic: nothing,
  locate,
  photoPicker,
  shrinkPhoto,
  photoFolder,
  crop,
  notifications,
  scanner,
  printer,
  files,
  removeTemporaryFiles: async () => undefined,
}

hideFocusRings()
registerRootComponent(createApp(services, { context: require.context('../../mobile/src/app') }))
