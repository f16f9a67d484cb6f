export type { DeviceProvider } from './provider'
export { deviceRoutes } from './routes'
export { deviceProviderFrom, deviceSettings } from './settings'
