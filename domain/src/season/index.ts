export * from './compare'
export * from './honey'
export * from './seasons'
export * from './winterLosses'
