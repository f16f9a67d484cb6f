export * from './miteDrop'
export * from './repeat'
export * from './takeOuts'
export * from './withdrawal'
