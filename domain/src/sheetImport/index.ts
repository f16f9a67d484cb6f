export { csvSource } from './csvSource'
export { readSheets } from './readSheet'
export { sheetSource } from './sheetSource'
