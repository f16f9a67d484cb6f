export * from './asLastTime'
export * from './cells'
export * from './findings'
