export * from './levels'
export * from './limits'
export * from './outcome'
export * from './standing'
