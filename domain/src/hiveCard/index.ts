export * from './cardHtml'
export type { SeasonCard } from './lines'
export * from './visits'
