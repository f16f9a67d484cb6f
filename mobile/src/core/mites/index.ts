export * from './LevelChips'
export * from './useMiteSetting'
export * from './useMiteWording'
