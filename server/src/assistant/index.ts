import { z } from 'zod'
import type { Routes } from '../services'

export type LanguageModel = object
export const assistantRoutes: Routes = async () => undefined
export const modelSettings = z.object({})
export const languageModelFrom: (settings: object) => LanguageModel | null = () => null
