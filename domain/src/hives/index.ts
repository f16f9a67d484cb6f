export * from './attention'
export * from './names'
export * from './status'
