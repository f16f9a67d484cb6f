export * from './formats'
export * from './languages'
export * from './numbers'
export * from './phrasebook'
