export * from './amounts'
export * from './amountText'
export * from './feedTypes'
export * from './syrup'
