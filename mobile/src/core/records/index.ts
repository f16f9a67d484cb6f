export * from './RecordCard'
export * from './SyncChip'
