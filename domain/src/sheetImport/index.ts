export { readSheet } from './readSheet'
export * from './sheetSource'
