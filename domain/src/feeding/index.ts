export * from './feedTypes'
export * from './syrup'
