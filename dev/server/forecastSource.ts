export const demoForecastSource = null
