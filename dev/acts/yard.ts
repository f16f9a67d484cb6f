import type { Act } from '@broodbook/domain/acts'
import type { Apiary, Hive, Queen, RecordOf, RecordType } from '@broodbook/domain/records'
import { readAct, startAct, undoAct, type ActWriter } from '@/core/data'
import { findRecord, openJournal, type Journal } from '@/core/journal'
import { countingIds } from '../testing/ids'
import { adder, type Add } from '../testing/journal'
import { localTime, type Given } from '../testing/records'
import { openSqlite } from '../testing/sqlite'

export function noonOf(day: string): string {
  return localTime(`${day}T12:00`)
}

export interface Yard extends Journal {
  add: Add
  find<T extends RecordType>(type: T, id: string): Promise<RecordOf<T> | null>
  /** Runs writes as one act, and gives that. */
  act(work: (act: ActWriter) => Promise<unknown>): Promise<Act>
  undo(act: Act, only?: string): Promise<void>
  orchard: Apiary
  home: Apiary
  /** At Orchard. H1 and H2 have a queen's profile, H3 has none, and H4 is queenless. */
  hives: [Hive, Hive, Hive, Hive]
  /** That of H1. */
  queen: Queen
}

/** Every yard has the same ids, so that two can be compared. */
export async function newYard(): Promise<Yard> {
  const newId = countingIds()
  const journal = await openJournal(openSqlite(), newId)
  const add: Add = (type, given) =>
    journal.write((writer) => adder(writer)(type, { ...given, id: newId() } as Given<typeof type>))

  const orchard = await add('apiary', { name: 'Orchard' })
  const addHive = (name: string, given?: Given<'hive'>): Promise<Hive> =>
    add('hive', { name, apiaryId: orchard.id, ...given })
  const hives: Yard['hives'] = [
    await addHive('H1', { flag: 'red', flagNote: 'Suspected foulbrood' }),
    await addHive('H2'),
    await addHive('H3'),
    await addHive('H4', { status: 'queenless' }),
  ]
  const queen = await add('queen', { hiveId: hives[0].id })
  await add('queenObservation', { queenId: queen.id })
  await add('queen', { hiveId: hives[1].id, year: 2023 })
  for (const { id: hiveId } of hives) await add('inspection', { hiveId, weightKg: 30 })
  await add('task', { hiveId: hives[0].id, repeat: 'weekly' })

  return {
    ...journal,
    add,
    orchard,
    home: await add('apiary', { name: 'Home' }),
    hives,
    queen,
    find: (type, id) => journal.read((db) => findRecord(db, type, id)),
    act: (work) =>
      journal.write(async (writer) => {
        const act = startAct(writer)
        await work(act)
        return readAct(writer.db, act)
      }),
    undo: ({ id }, only) => journal.write((writer) => undoAct(writer, { actId: id, only })),
  }
}
