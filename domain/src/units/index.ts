export * from './convert'
export * from './parseDecimal'
export * from './readNumber'
export * from './usual'
