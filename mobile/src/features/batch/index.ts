export { BatchScreen, type BatchLink } from './BatchScreen'
export { SelectionActions } from './SelectionActions'
export { YardWorkButton } from './YardWorkButton'
