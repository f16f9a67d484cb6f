export * from './assignments'
export * from './contract'
export * from './readings'
export * from './weight'
