export * from './contract'
export * from './joinPieces'
export * from './pieces'
