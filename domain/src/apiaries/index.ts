export * from './coordinates'
export * from './putAway'
