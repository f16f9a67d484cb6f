export { HiveMites } from './HiveMites'
export { EditWashScreen, NewWashScreen, YardWashScreen } from './washScreens'
export { YardMitesCard } from './YardMitesCard'
export { YardMitesScreen } from './YardMitesScreen'
