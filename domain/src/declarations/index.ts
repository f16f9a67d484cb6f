export * from './counts'
export * from './declaration'
export * from './documents'
