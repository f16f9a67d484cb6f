export { EditBoxChangeScreen, NewBoxChangeScreen } from './screens'
