export { useForecastReader } from './useForecastReader'
export { WeatherCredit } from './WeatherCredit'
export { WeatherLine } from './WeatherLine'
export { WeatherPanel } from './WeatherPanel'
