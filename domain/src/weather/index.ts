export * from './contract'
export * from './outlook'
export * from './rating'
