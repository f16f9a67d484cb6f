import { escape, mapValues } from 'es-toolkit'
import { strToU8, zipSync } from 'fflate'

/** A date stands for its UTC time on the clock, as a spreadsheet has no zones. */
type Cell = string | number | boolean | Date | null

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"'
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006'
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
const CONTENT = 'application/vnd.openxmlformats-officedocument.spreadsheetml'
const DAY_ZERO = Date.parse('1899-12-30')

function cellXml(cell: Cell, address: string): string {
  const tag = (attributes: string, inner: string): string =>
    `<c r="${address}" ${attributes}>${inner}</c>`
  if (cell === null) return ''
  if (typeof cell === 'string') return tag('t="inlineStr"', `<is><t>${escape(cell)}</t></is>`)
  if (cell instanceof Date) return tag('s="1"', `<v>${(cell.getTime() - DAY_ZERO) / 864e5}</v>`)
  return tag(typeof cell === 'boolean' ? 't="b"' : '', `<v>${Number(cell)}</v>`)
}

function sheetXml(rows: Cell[][]): string {
  const lines = rows.map((cells, row) => {
    const all = cells.map((cell, at) => cellXml(cell, `${String.fromCharCode(65 + at)}${row + 1}`))
    return `<row r="${row + 1}">${all.join('')}</row>`
  })
  return `<worksheet ${MAIN}><sheetData>${lines.join('')}</sheetData></worksheet>`
}

function relation(id: string, type: string, target: string): string {
  return `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${target}"/>`
}

/** An .xlsx file of up to 26 columns, with a sheet for each name. */
export function workbookOf(sheets: Record<string, Cell[][]>): Uint8Array {
  const each = (xml: (n: number, name: string) => string): string =>
    Object.keys(sheets)
      .map((name, index) => xml(index + 1, escape(name)))
      .join('')
  const files = {
    '[Content_Types].xml': `<Types xmlns="${PACKAGE}/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Override PartName="/xl/workbook.xml" ContentType="${CONTENT}.sheet.main+xml"/>
      <Override PartName="/xl/styles.xml" ContentType="${CONTENT}.styles+xml"/>
      ${each((n) => `<Override PartName="/xl/worksheets/sheet${n}.xml" ContentType="${CONTENT}.worksheet+xml"/>`)}</Types>`,
    '_rels/.rels': `<Relationships xmlns="${PACKAGE}/relationships">
      ${relation('rId1', 'officeDocument', 'xl/workbook.xml')}</Relationships>`,
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>
      ${each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${PACKAGE}/relationships">
      ${each((n) => relation(`rId${n}`, 'worksheet', `worksheets/sheet${n}.xml`))}
      ${relation('rId99', 'styles', 'styles.xml')}</Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs count="2">
      <xf numFmtId="0"/><xf numFmtId="14" applyNumberFormat="1"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, at) => [`xl/worksheets/sheet${at + 1}.xml`, sheetXml(rows)]),
    ),
  }
  return zipSync(mapValues(files, (xml) => strToU8(xml)))
}
