export * from './doses'
export * from './mail'
export * from './pages'
export * from './vocabulary'
