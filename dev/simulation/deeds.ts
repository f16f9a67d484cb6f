import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { shiftDay } from '@broodbook/domain/dates'
import { parentOf, type VarroaCount } from '@broodbook/domain/records'
import { withdrawalEndToStore, type Treatment } from '@broodbook/domain/treatments'
import { eq } from 'drizzle-orm'
import { completeTask, editInAct, editTask, removeTask, reopenTask } from '@/core/data'
import { hives, putTextBack } from '@/core/journal'
import { discardFailure, retryFailures } from '@/core/sync'
import { rateOf } from '@/features/varroa/countValues'
import { adder } from '../testing/journal'
import { ACT_DEEDS } from './actDeeds'
import type { Hands } from './hands'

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

function editCount({ writer, pick }: Hands, form: Partial<VarroaCount>): Promise<void> {
  const opened = pick('varroaCount')
  const rate = rateOf({ ...opened, ...form }, DEFAULT_PREFERENCES, opened)
  return writer.edit('varroaCount', opened, { ...form, ...rate })
}

function changeRepeat({ writer, pick }: Hands): Promise<void> {
  const opened = pick('task')
  return editTask(writer, opened, { repeat: opened.repeat === 'weekly' ? 'monthly' : 'weekly' })
}

function editTreatment({ writer, pick }: Hands, form: Partial<Treatment>): Promise<void> {
  const opened = pick('event')
  const withdrawalEndsOn = withdrawalEndToStore({ ...opened, ...form })
  return editInAct(writer, 'event', opened, { ...form, withdrawalEndsOn }, 'one')
}

async function moveFailed({ writer, view, choose, pick }: Hands): Promise<void> {
  const failure = choose(view.failures)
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
  treat: ({ writer, pick, newId, text }) =>
    adder(writer)('event', {
      id: newId(),
      hiveId: pick('hive').id,
      kind: 'treatment',
      product: text(),
    }),
  countMites: ({ writer, pick, newId }) =>
    adder(writer)('varroaCount', { id: newId(), hiveId: pick('hive').id }),

  renameHive: ({ writer, pick, text }) => writer.edit('hive', pick('hive'), { name: text() }),
  flagHive: ({ writer, pick, text }) =>
    writer.edit('hive', pick('hive'), { flag: 'red', flagNote: text() }),
  changeFlag: ({ writer, pick, choose }) =>
    writer.edit('hive', pick('hive'), { flag: choose(['yellow', 'green', 'blue'] as const) }),
  editInspection: ({ writer, pick, text }) =>
    writer.edit('inspection', pick('inspection'), { note: text() }),
  addPhoto,
  setLastDay: (hands) =>
    editTreatment(hands, { lastDayOn: shiftDay('2025-05-01', hands.number()) }),
  setWithdrawal: (hands) => editTreatment(hands, { withdrawalDays: hands.number() }),
  correctMites: (hands) =>
    editCount(hands, { finalCount: hands.number(), photoKey: hands.newId() }),
  correctDays: (hands) => editCount(hands, { days: hands.choose([1, 2, 3, 5, 10, 14]) }),
  changeRepeat,
  moveTask: ({ writer, pick, text }) =>
    editTask(writer, pick('task'), { hiveId: pick('hive').id, note: text() }),
  completeTask: ({ writer, pick }) => completeTask(writer, pick('task').id),
  reopenTask: ({ writer, pick }) => reopenTask(writer, pick('task').id),
  ...ACT_DEEDS,

  deleteApiary,
  deleteHive: ({ writer, pick }) => writer.remove('hive', pick('hive').id),
  deleteInspection: ({ writer, pick }) => writer.remove('inspection', pick('inspection').id),
  deleteTask: ({ writer, pick }) => removeTask(writer, pick('task').id),

  retryFailed: ({ writer, view, choose }) => retryFailures(writer, [choose(view.failures)]),
  moveFailed,
  discardFailed: ({ writer, view, choose }) => discardFailure(writer, choose(view.failures)),
  putTextBack: ({ writer, view, choose }) => putTextBack(writer, choose(view.lostTexts)),
} satisfies Record<string, (hands: Hands) => Promise<unknown>>

export type DeedName = keyof typeof DEEDS
