import AsyncStorage from '@react-native-async-storage/async-storage'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { keepErrors } from '@/core/diagnostics'

export const diagnostics = keepErrors(
  AsyncStorage,
  `Broodbook ${Constants.expoConfig?.version} on ${Platform.OS} ${Platform.Version}`,
)

export function reportUncaughtErrors(): void {
  const handle = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    diagnostics.reportError('uncaught', error)
    // React Native's own handler ends the app, so the error must be stored first.
    void diagnostics.readDiagnostics().finally(() => handle(error, isFatal))
  })
}
