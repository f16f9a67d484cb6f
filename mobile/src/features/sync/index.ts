export * from './RefusalToasts'
export * from './SyncBanner'
export * from './SyncRow'
export * from './SyncScreen'
