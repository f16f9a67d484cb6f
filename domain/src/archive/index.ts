export * from './format'
export * from './lineage'
export * from './restore'
export * from './wholeJournal'
