export * from './BarChart'
export * from './TimeChart'
export type { Mark, Threshold, TimePoint, TimeSeries } from './timeSeries'
