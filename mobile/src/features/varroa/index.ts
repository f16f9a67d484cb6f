export { MiteHistory } from './MiteHistory'
export { EditCountScreen, NewCountScreen } from './screens'
