export { BatchScreen } from './BatchScreen'
export type { Job } from './jobs'
export { YardWorkButton } from './YardWorkButton'
