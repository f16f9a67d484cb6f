import { pick } from 'es-toolkit/object/pick'
import { ENDINGS, isEnding } from '../hives'
import { hasNote, placeOf, type Address, type Entry } from '../importing'
import { field, fieldNames, type AnyFields, type RecordType } from '../records'
import {
  columnsOf,
  EVENT_KIND_OF,
  NEEDS_ONE_OF,
  sheetPhrases,
  typeShownBy,
  unguardFormula,
  type Column,
  type SheetKind,
} from '../spreadsheet'
import { mitesPerDay, severityOf } from '../varroa'
import { headerAt, type Reading, type Row, type Values } from './reading'
import { identityOf, KNOWN_BY } from './rowIdentity'

const WHERE_AND_WHEN: Column[] = ['apiary', 'hive', 'at', 'time']

/** The fields that are not simply the row's values of the same name. */
const OTHER_FIELDS: Partial<Record<RecordType, (values: Values, reading: Reading) => AnyFields>> = {
  apiary: ({ note }) => ({ notes: note }),
  queen: ({ queenOrigin }) => ({ origin: queenOrigin }),
  queenObservation: ({ note }) => ({ text: note }),
  event: (_values, { kind }) => ({ kind: EVENT_KIND_OF[kind] }),
  varroaCount({ finalCount = 0, days = 1 }, { preferences }) {
    const perDay = mitesPerDay(finalCount, days)
    return { perDay, severity: severityOf(perDay, preferences) }
  },
}

/** Another app's id is no name to give a hive. */
function addressOf({ apiary, hive }: Values): Address {
  const isId = (name = ''): boolean => name.length === 36 && field.id.safeParse(name).success
  return {
    [isId(apiary) ? 'apiaryKey' : 'apiary']: apiary,
    [isId(hive) ? 'hiveKey' : 'hive']: hive,
  }
}

/** A hive's list may say when its colony died or was sold. */
function endingOf({ goneOn, status = 'dead', deathCause }: Values, hive: Entry): Entry[] {
  if (!goneOn || !isEnding(status)) return []
  const fields = { ...ENDINGS[status].entry, kind: 'colonyChange', deathCause } as const
  return [
    {
      ...placeOf(hive),
      type: 'event',
      at: goneOn,
      identity: `${hive.identity}\t${goneOn}`,
      fields,
    },
  ]
}

export function isOfItsKind({ values, isShifted }: Row, kind: SheetKind): boolean {
  if (kind === 'queenObservations' && !values.note) return false
  return !isShifted && (NEEDS_ONE_OF[kind]?.some((column) => values[column] !== undefined) ?? true)
}

export function entriesOf(rows: Row[], reading: Reading): Entry[] {
  const { kind, matching, ignored, sheet, preferences } = reading
  const type = typeShownBy(kind)
  const names = fieldNames(type)
  const direct = columnsOf(kind).filter((column) => column !== 'at' && names.includes(column))
  const copied: (keyof Values)[] = [...direct, 'lotId']
  const placesOf = (columns: Column[]): number[] =>
    columns.flatMap((column) => matching[column] ?? [])
  const inFields = placesOf(columnsOf(kind).filter((column) => column !== 'note' || hasNote(type)))

  /** The cells of a row but those at some places, each under its header. */
  function cellsBut(read: number[], { cells, kept, isShifted }: Row): string {
    const keptPlaces = placesOf(kept)
    const lines = cells.flatMap((cell, place) => {
      const isSaid =
        ignored.includes(place) || (read.includes(place) && !keptPlaces.includes(place))
      if (!cell || isSaid) return []
      const text = unguardFormula(cell).normalize()
      const isBare = isShifted || place === matching.note || place >= reading.table.headers.length
      return isBare ? text : `${headerAt(place, reading)}: ${text}`
    })
    return lines.join(isShifted ? ', ' : '\n')
  }

  return rows.flatMap((row): Entry | Entry[] => {
    const { values, line } = row
    const common = { ...addressOf(values), line, sheet, at: values.at ?? values.startedOn }
    if (!isOfItsKind(row, kind)) {
      const note =
        cellsBut(placesOf(WHERE_AND_WHEN), row) || sheetPhrases[preferences.locale](`sheet.${kind}`)
      const identity = identityOf('notes', { ...values, note })
      return { ...common, identity, type: 'event', fields: { kind: 'note' }, extra: note }
    }
    const entry = {
      ...common,
      type,
      fields: { ...pick(values, copied), ...OTHER_FIELDS[type]?.(values, reading) },
      extra: cellsBut(inFields, row),
      identity: identityOf(kind, values),
      knownBy: KNOWN_BY[kind],
    } as Entry
    if (type === 'queenObservation') entry.queen = pick(values, ['year', 'markColor', 'markNumber'])
    return type === 'hive' ? [entry, ...endingOf(values, entry)] : entry
  })
}
