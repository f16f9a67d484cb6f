export { PassScreen } from './PassScreen'
