export * from './retrying'
export * from './startSync'
export * from './syncRecords'
export * from './uploadPhotos'
