import AsyncStorage from '@react-native-async-storage/async-storage'
import { nativeModule } from './nativeModule'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

Object.assign(nativeModule('ExponentConstants'), {
  manifest: { version: '1.2.3', android: { package: 'org.example.bees' } },
})
Object.assign(nativeModule('ExpoTaskManager'), { EVENT_NAME: 'TaskManager.executeTask' })

beforeEach(() => AsyncStorage.clear())
