export * from './contract'
export * from './preferences'
