export * from './severity'
export * from './marks'
export * from './total'
