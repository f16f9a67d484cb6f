export * from './api'
export { Mismatch, ServerError, Unreachable } from './failures'
