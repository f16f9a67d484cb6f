export * from './days'
export * from './ranges'
