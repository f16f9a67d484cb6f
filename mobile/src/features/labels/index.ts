export { LabelsScreen } from './LabelsScreen'
export { ScanButton } from './ScanButton'
