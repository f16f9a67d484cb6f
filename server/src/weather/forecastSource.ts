import type { Place, WeatherHour } from '@broodbook/domain/weather'

export interface ForecastSource {
  /** Hourly rows on whole UTC hours, from the current one for up to eight days. */
  hoursAt(place: Place): Promise<WeatherHour[]>
}
