export * from './carry'
export * from './describe'
