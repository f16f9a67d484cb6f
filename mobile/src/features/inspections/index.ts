export { AddInspectionButton } from './AddInspectionButton'
export { EditInspectionScreen } from './EditInspectionScreen'
export { NewInspectionScreen } from './NewInspectionScreen'
