export { drawRecord } from './drawRecord'
export { Timeline } from './Timeline'
