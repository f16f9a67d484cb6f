export { EditCountScreen, NewCountScreen } from './screens'
