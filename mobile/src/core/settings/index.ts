export * from './settingsStore'
export * from './syncPreferences'
