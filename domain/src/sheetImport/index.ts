export { csvSource } from './csvSource'
export { readSheet } from './readSheet'
export { sheetSource } from './sheetSource'
