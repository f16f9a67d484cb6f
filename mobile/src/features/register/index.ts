export { CompleteScreen } from './CompleteScreen'
export { RegisterScreen } from './RegisterScreen'
