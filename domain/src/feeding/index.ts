export * from './feedTypes'
