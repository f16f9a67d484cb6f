import { forecastReply, placeQuery } from '@broodbook/domain/weather'
import { notConfigured } from '../http/ApiError'
import type { Routes } from '../services'
import { cachedForecasts } from './forecasts'

export const weatherRoutes: Routes = async (app, { forecastSource }) => {
  const forecastAt = forecastSource && cachedForecasts(forecastSource, app.log)

  app.get(
    '/weather',
    { schema: { querystring: placeQuery, response: { 200: forecastReply } } },
    ({ query }) => {
      if (!forecastAt) throw notConfigured('forecast source')
      return forecastAt(query)
    },
  )
}
