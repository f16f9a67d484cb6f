import { z } from 'zod'
import type { Routes } from '../services'

export type ForecastSource = object
export const weatherRoutes: Routes = async () => undefined
export const weatherSettings = z.object({})
export const forecastSourceFrom: (settings: object) => ForecastSource | null = () => null
