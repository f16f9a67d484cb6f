export type { ForecastSource } from './forecastSource'
export { weatherRoutes } from './routes'
export { forecastSourceFrom, weatherSettings } from './settings'
