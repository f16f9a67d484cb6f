export * from './RecordCard'
export * from './SyncChip'
export * from './severity'
export * from './useFindings'
