export { HoneyBookScreen } from './HoneyBookScreen'
export { EditLotScreen, NewLotScreen } from './lotEditors'
export { LotScreen } from './LotScreen'
export { EditTakeScreen, NewTakeScreen } from './takeEditors'
