export * from './convert'
export * from './parseDecimal'
