export * from './severity'
