export * from './coordinates'
