export * from './miteDrop'
export * from './repeat'
export * from './withdrawal'
