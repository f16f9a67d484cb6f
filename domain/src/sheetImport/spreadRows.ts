import { once } from 'es-toolkit/function/once'
import type { Address } from '../importing'
import { isDated } from '../spreadsheet'
import { labelled, type Reading, type Row, type Values } from './reading'
import type { HivesMeant } from './severalHives'

const AMOUNTS = ['amountKg', 'volume', 'honeyKg'] as const

/** Honey is mostly weighed together, and feed measured for each hive. */
function isAmountShared({ kind, ask, t }: Reading): boolean {
  const options = labelled(['forEach', 'forAll'], t)
  const value = kind === 'harvests' ? 'forAll' : 'forEach'
  const question = t('ask.amounts')
  return (
    ask({ key: 'amounts', topic: 'file', question, options, value, doubtful: true }) === 'forAll'
  )
}

function shareOf(row: Row, hives: number): Row {
  const values = { ...row.values, frames: undefined }
  for (const name of AMOUNTS) values[name] &&= values[name] / hives
  if (values.honeyKg) values.isEstimate = true
  return { ...row, values, kept: [...row.kept, ...AMOUNTS, 'frames', 'hive'] }
}

/** A sheet whose rows can still be of several hives each. */
export interface Unspread {
  reading: Reading
  rows: Row[]
  split(cell: string): HivesMeant
  emptyMeansAll: boolean
}

/** What a sheet says of each hive that it names. A list of queens tells nothing of their time. */
export function namedHives({ reading: { kind }, rows, split }: Unspread): Values[] {
  if (!isDated(kind) && kind !== 'hives') return []
  return rows.flatMap(({ values }) => {
    const names = values.hive ? split(values.hive) : 'all'
    return names === 'all' ? [] : names.map((hive) => ({ ...values, hive }))
  })
}

/** Makes a row for each hive that a row is of. One for an apiary with no hives gets a fault. */
export function spreadRows(
  { reading, rows, split, emptyMeansAll }: Unspread,
  everyHive: (row: Values) => Address[],
): Row[] {
  const isShared = once(() => isAmountShared(reading))
  return rows.flatMap((row) => {
    const { values } = row
    if (!values.hive && !emptyMeansAll) return row
    const names = values.hive ? split(values.hive) : 'all'
    if (names !== 'all' && names.length === 1) return row

    const hives: Address[] = names === 'all' ? everyHive(values) : names.map((hive) => ({ hive }))
    if (hives.length === 0) {
      return {
        ...row,
        values: { ...values, hive: undefined },
        faults: [{ cause: 'noHives', column: 'hive' }],
      }
    }
    const hasAmount = hives.length > 1 && AMOUNTS.some((name) => values[name])
    const each = hasAmount && isShared() ? shareOf(row, hives.length) : row
    return hives.map((hive, index) => ({
      ...each,
      values: { ...each.values, ...hive },
      faults: index === 0 ? row.faults : [],
    }))
  })
}
