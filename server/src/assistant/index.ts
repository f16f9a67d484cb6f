export { languageModelFrom, modelSettings, type LanguageModel } from './languageModel'
export { assistantRoutes } from './routes'
