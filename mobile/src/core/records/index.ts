export * from './RecordCard'
export * from './SyncChip'
export * from './useFindings'
