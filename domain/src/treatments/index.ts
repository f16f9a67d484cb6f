export * from './withdrawal'
