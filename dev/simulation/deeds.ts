import { dayOf } from '@broodbook/domain/dates'
import { parentOf, type RecordOf, type RecordType } from '@broodbook/domain/records'
import { eq } from 'drizzle-orm'
import { completeTask, editTask, endQueen, moveHive, removeTask, reopenTask } from '@/core/data'
import { hives, type Failure, type Writer } from '@/core/journal'
import { discardFailure, retryFailures } from '@/core/sync'
import { NEW_HIVE, splitHive } from '@/features/events/colonyChanges'
import { adder } from '../testing/journal'

/** What a deed is done with. Picking from nothing undoes the deed. */
export interface Hands {
  writer: Writer
  pick<T extends RecordType>(type: T): RecordOf<T>
  pickFailure(): Failure
  newId(): string
  /** A text that has not been used before. */
  text(): string
}

async function addHive({ writer, pick, newId, text }: Hands): Promise<void> {
  const add = adder(writer)
  const hive = await add('hive', { id: newId(), apiaryId: pick('apiary').id, name: text() })
  await add('queen', { id: newId(), hiveId: hive.id })
}

async function deleteApiary({ writer, pick }: Hands): Promise<void> {
  const { id } = pick('apiary')
  const itsHives = await writer.db.select().from(hives).where(eq(hives.apiaryId, id))
  for (const hive of itsHives) await writer.remove('hive', hive.id)
  await writer.remove('apiary', id)
}

async function addPhoto({ writer, pick, newId }: Hands): Promise<void> {
  const opened = pick('inspection')
  await writer.edit('inspection', opened, { photoKeys: [...opened.photoKeys, newId()] })
}

async function requeen({ writer, pick, newId }: Hands): Promise<void> {
  const hiveId = pick('hive').id
  const today = dayOf(new Date())
  await endQueen(writer, hiveId, { endedOn: today, endReason: 'replaced' }, 'endedOn')
  await adder(writer)('queen', { id: newId(), hiveId, startedOn: today })
}

function split({ writer, pick, text }: Hands): Promise<void> {
  const half = { otherHiveId: NEW_HIVE, name: text(), apiaryId: pick('apiary').id, queenGoes: true }
  const details = { at: new Date().toISOString(), note: '', photoKeys: [] }
  return splitHive(writer, pick('hive'), { ...half, ...details })
}

async function moveFailed({ writer, pick, pickFailure }: Hands): Promise<void> {
  const failure = pickFailure()
  const type = parentOf(failure.type, failure.fields)?.type
  await retryFailures(writer, [failure], type && { type, id: pick(type).id })
}

export const DEEDS = {
  addApiary: ({ writer, newId, text }) => adder(writer)('apiary', { id: newId(), name: text() }),
  addHive,
  inspect: ({ writer, pick, newId, text }) =>
    adder(writer)('inspection', { id: newId(), hiveId: pick('hive').id, note: text() }),
  observeQueen: ({ writer, pick, newId }) =>
    adder(writer)('queenObservation', { id: newId(), queenId: pick('queen').id }),
  addTask: ({ writer, pick, newId, text }) =>
    adder(writer)('task', { id: newId(), hiveId: pick('hive').id, note: text(), repeat: 'weekly' }),

  renameHive: ({ writer, pick, text }) => writer.edit('hive', pick('hive'), { name: text() }),
  flagHive: ({ writer, pick, text }) =>
    writer.edit('hive', pick('hive'), { flag: 'red', flagNote: text() }),
  moveHive: ({ writer, pick, text }) =>
    moveHive(writer, pick('hive'), { apiaryId: pick('apiary').id, name: text() }),
  editInspection: ({ writer, pick, text }) =>
    writer.edit('inspection', pick('inspection'), { note: text() }),
  addPhoto,
  moveTask: ({ writer, pick, text }) =>
    editTask(writer, pick('task'), { hiveId: pick('hive').id, note: text() }),
  completeTask: ({ writer, pick }) => completeTask(writer, pick('task').id),
  reopenTask: ({ writer, pick }) => reopenTask(writer, pick('task').id),
  requeen,
  split,

  deleteApiary,
  deleteHive: ({ writer, pick }) => writer.remove('hive', pick('hive').id),
  deleteInspection: ({ writer, pick }) => writer.remove('inspection', pick('inspection').id),
  deleteTask: ({ writer, pick }) => removeTask(writer, pick('task').id),

  retryFailed: ({ writer, pickFailure }) => retryFailures(writer, [pickFailure()]),
  moveFailed,
  discardFailed: ({ writer, pickFailure }) => discardFailure(writer, pickFailure()),
} satisfies Record<string, (hands: Hands) => Promise<unknown>>

export type DeedName = keyof typeof DEEDS
