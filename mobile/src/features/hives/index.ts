export { EditHiveScreen } from './EditHiveScreen'
export { HiveScreen, type HiveTab } from './HiveScreen'
export { HivesScreen } from './HivesScreen'
export { NewHiveScreen } from './NewHiveScreen'
