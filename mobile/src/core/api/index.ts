export * from './api'
export { ServerError, Unreachable } from './failures'
