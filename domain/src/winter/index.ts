export * from './rest'
export * from './shortfall'
export * from './stores'
export * from './yields'
