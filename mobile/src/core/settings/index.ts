export * from './answeredUser'
export * from './settingsStore'
export * from './syncPreferences'
