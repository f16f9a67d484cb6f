export { SeasonScreen } from './SeasonScreen'
