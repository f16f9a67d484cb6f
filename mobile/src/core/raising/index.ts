export * from './PlanField'
export * from './StepList'
export * from './useAddSightedQueen'
export * from './useRaisingText'
