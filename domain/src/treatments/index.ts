export * from './repeat'
export * from './withdrawal'
