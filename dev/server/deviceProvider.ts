export const demoDeviceProvider = null
