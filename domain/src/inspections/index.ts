export * from './asLastTime'
export * from './findings'
