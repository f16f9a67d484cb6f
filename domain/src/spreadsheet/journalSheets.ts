import { groupBy } from 'es-toolkit/array/groupBy'
import { keyBy } from 'es-toolkit/array/keyBy'
import { photoPath, placesIn, type WholeJournal } from '../archive'
import { hiveStatus, sortByName } from '../hives'
import { givenByDeleted } from '../honey/portions'
import { percentOf } from '../mites'
import { dateOf, photoKeysOf, type EventKind, type RecordOf, type RecordType } from '../records'
import { typeShownBy } from './headings'
import type { SheetName } from './phrases'
import type { CsvRow } from './writeCsv'

/** Gives each sheet's rows as people read them: names in place of ids, and oldest first. */
export function journalSheets(journal: WholeJournal): (sheet: SheetName) => CsvRow[] {
  const places = placesIn(journal)
  const queens = keyBy(journal.queen, ({ id }) => id)
  const queensOfHive = groupBy(journal.queen, ({ hiveId }) => hiveId)
  const lots = keyBy(journal.honeyLot, ({ id }) => id)

  function rowsOf<T extends RecordType>(
    type: T,
    records: RecordOf<T>[] = journal[type],
  ): RecordOf<T>[] {
    const dated = records.map((record) => ({ record, time: Date.parse(dateOf(type, record)) }))
    dated.sort((one, other) => one.time - other.time)
    return dated.map(({ record }) => ({
      ...record,
      ...places.get(record.id),
      ...('lotId' in record && { lotNumber: lots[record.lotId ?? '']?.lotNumber }),
      photos: photoKeysOf(record).map(photoPath),
    }))
  }

  function eventRows(kind: EventKind): CsvRow[] {
    const events = journal.event.filter((event) => event.kind === kind)
    return rowsOf('event', events)
  }

  function lotRows(): CsvRow[] {
    const held = journal.hive.map(({ id }) => ({ hiveId: id }))
    return rowsOf('honeyLot').map((lot) => {
      const { frames, kg } = givenByDeleted(lot, held)
      return { ...lot, deletedFrames: frames || null, deletedKg: kg || null }
    })
  }

  /** Any other sheet lists all the records of its type, as they are. */
  const ownRows: Partial<Record<SheetName, () => CsvRow[]>> = {
    apiaries: () => sortByName(rowsOf('apiary')).map((one) => ({ ...one, note: one.notes })),
    hives: () =>
      sortByName(rowsOf('hive')).map((hive) => ({
        ...hive,
        status: hiveStatus(hive.status, queensOfHive[hive.id] ?? []),
      })),
    queens: () => rowsOf('queen').map((queen) => ({ ...queen, queenOrigin: queen.origin })),
    queenObservations: () =>
      rowsOf('queenObservation').map((seen) => ({ ...queens[seen.queenId], ...seen })),
    treatments: () => eventRows('treatment'),
    feedings: () => eventRows('feeding'),
    harvests: () => eventRows('harvest'),
    notes: () => eventRows('note'),
    colonyChanges: () => eventRows('colonyChange'),
    miteWashes: () => rowsOf('miteWash').map((wash) => ({ ...wash, percent: percentOf(wash) })),
    honeyLots: lotRows,
  }

  return (sheet) => ownRows[sheet]?.() ?? rowsOf(typeShownBy(sheet))
}
