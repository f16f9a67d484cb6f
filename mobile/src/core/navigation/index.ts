export * from './moves'
export * from './routes'
