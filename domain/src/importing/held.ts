import { groupBy } from 'es-toolkit/array/groupBy'
import type { WholeJournal } from '../archive'
import { changesPlaceOrName, livesOf, type Life, type Yards } from '../hives'
import type { Hive } from '../records'

export function yardsIn(journal: WholeJournal): Yards {
  const moves = journal.event.filter(changesPlaceOrName)
  return { apiaries: journal.apiary, hives: journal.hive, moves }
}

export function livesIn(journal: WholeJournal): (hive: Hive) => Life[] {
  const arrivals = journal.queen.map(({ hiveId, startedOn }) => ({ hiveId, at: startedOn }))
  const dated = [
    ...journal.inspection,
    ...journal.event,
    ...journal.varroaCount,
    ...journal.miteWash,
    ...arrivals,
  ]
  const recordsOf = groupBy(dated, ({ hiveId }) => hiveId)
  const eventsOf = groupBy(journal.event, ({ hiveId }) => hiveId)
  return (hive) => {
    const recordTimes = recordsOf[hive.id]?.map(({ at }) => at) ?? []
    return livesOf({ ...hive, changes: eventsOf[hive.id] ?? [], recordTimes })
  }
}
