import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { photoPath, type WholeJournal } from '../archive'
import { hiveStatus, sortByName } from '../hives'
import { photoKeysOf, type EventKind } from '../records'
import type { SheetName } from './phrases'
import type { CsvRow } from './writeCsv'

/** A journal as people read it: names in place of ids, and oldest first. */
export function journalSheets(journal: WholeJournal): Record<SheetName, CsvRow[]> {
  const apiaryNames = new Map(journal.apiary.map(({ id, name }) => [id, name]))
  const places = new Map(
    journal.hive.map((hive) => [
      hive.id,
      { apiary: apiaryNames.get(hive.apiaryId), hive: hive.name },
    ]),
  )
  const placed = (record: { hiveId: string }): CsvRow => ({
    ...record,
    ...places.get(record.hiveId),
    photos: photoKeysOf(record).map(photoPath),
  })
  const dated = (records: { hiveId: string; at: string }[]): CsvRow[] =>
    sortBy(records, ['at']).map(placed)
  const events = (kind: EventKind): CsvRow[] =>
    dated(journal.event.filter((event) => event.kind === kind))

  const queensOfHive = groupBy(journal.queen, ({ hiveId }) => hiveId)
  const queens = new Map(
    sortBy(journal.queen, ['startedOn']).map((queen) => [
      queen.id,
      { ...placed(queen), queenOrigin: queen.origin },
    ]),
  )

  return {
    apiaries: sortByName(journal.apiary).map((one) => ({
      ...one,
      apiary: one.name,
      note: one.notes,
    })),
    hives: sortByName(journal.hive).map((hive) => ({
      ...hive,
      ...places.get(hive.id),
      status: hiveStatus(hive.status, queensOfHive[hive.id] ?? []),
    })),
    queens: [...queens.values()],
    queenObservations: sortBy(journal.queenObservation, ['date']).map((observation) => ({
      ...queens.get(observation.queenId),
      ...observation,
    })),
    inspections: dated(journal.inspection),
    treatments: events('treatment'),
    feedings: events('feeding'),
    harvests: events('harvest'),
    notes: events('note'),
    colonyChanges: events('colonyChange'),
    varroaCounts: dated(journal.varroaCount),
    tasks: sortBy(journal.task, ['dueAt']).map((task) => ({
      ...task,
      apiary: apiaryNames.get(task.apiaryId ?? ''),
      ...places.get(task.hiveId ?? ''),
    })),
    chatMessages: sortBy(journal.chatMessage, ['at']),
  }
}
