export * from './days'
export * from './extremes'
export * from './ranges'
