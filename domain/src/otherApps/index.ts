export { hivePalSource, isHivePal } from './hivePal/source'
export { openbeehiveSource } from './openbeehive/source'
export { OPENBEEHIVE_TABLES, tablesOfCsv, tablesOfJson } from './openbeehive/tables'
export { parseExport, photoKeyOf } from './values'
