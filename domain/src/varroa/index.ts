export * from './severity'
export * from './marks'
