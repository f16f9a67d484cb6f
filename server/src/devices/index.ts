import { z } from 'zod'
import type { Routes } from '../services'

export type DeviceProvider = object
export const deviceRoutes: Routes = async () => undefined
export const deviceSettings = z.object({})
export const deviceProviderFrom: (settings: object) => DeviceProvider | null = () => null
