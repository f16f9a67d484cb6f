import { dayOf } from '@broodbook/domain/dates'
import { queenFields } from '@broodbook/domain/records'
import { addHours } from 'date-fns'
import { sortBy } from 'es-toolkit'
import {
  addWork,
  editInAct,
  emptyWork,
  endColony,
  moveHives,
  readLivingHives,
  restockHive,
  startAct,
  undoAct,
} from '@/core/data'
import { findRecord } from '@/core/journal'
import { mergeHive, NEW_HIVE, splitHive } from '@/features/events/colonyChanges'
import { addQueen } from '@/features/queens/saveQueen'
import { a } from '../testing/records'
import type { Held } from './copy'
import type { Hands } from './hands'
import { TASK_TITLES } from '../testing/series'

/** Each time is later than the last, and every third is on another day. */
function nextTime({ number }: Hands): string {
  return addHours('2025-05-01T12:00:00.000Z', 8 * number()).toISOString()
}

function details(hands: Hands): { at: string; note: string; photoKeys: string[] } {
  return { at: nextTime(hands), note: '', photoKeys: [] }
}

function chooseEntry({ view, choose }: Hands): Held {
  const entries = [...view.records.values()].filter(
    ({ type, fields }) => type === 'event' && fields.actId,
  )
  return choose(sortBy(entries, ['id']))
}

function requeen(hands: Hands): Promise<void> {
  const queen = a('queen', { hiveId: hands.pick('hive').id, startedOn: dayOf(nextTime(hands)) })
  const previous = { endedOn: null, endReason: 'replaced' } as const
  return addQueen(startAct(hands.writer), queenFields.parse(queen), { previous, asEvent: true })
}

function split(hands: Hands): Promise<string> {
  const { writer, pick, text } = hands
  const half = { otherHiveId: NEW_HIVE, name: text(), apiaryId: pick('apiary').id, queenGoes: true }
  return splitHive(startAct(writer), pick('hive').id, { ...half, ...details(hands) })
}

async function merge(hands: Hands): Promise<void> {
  const { writer, pick, choose } = hands
  const { id, apiaryId } = pick('hive')
  const other = choose((await readLivingHives(writer.db, apiaryId)).filter((one) => one.id !== id))
  await mergeHive(startAct(writer), id, {
    otherHiveId: other.id,
    queenGoes: true,
    ...details(hands),
  })
}

function moveHive(hands: Hands): Promise<void> {
  const { writer, pick, text } = hands
  return moveHives(
    startAct(writer),
    [{ id: pick('hive').id, name: text() }],
    pick('apiary').id,
    details(hands),
  )
}

async function treatYard(hands: Hands): Promise<void> {
  const act = startAct(hands.writer)
  const hives = await readLivingHives(act.db, hands.pick('apiary').id)
  const strips = {
    at: nextTime(hands),
    product: 'Strips',
    lastDayOn: '2025-12-01',
    keepsLength: true,
    takeOutTask: true,
  }
  await addWork(act, hives, { ...emptyWork('treatment'), ...strips }, TASK_TITLES)
}

async function redate(hands: Hands): Promise<void> {
  const opened = await findRecord(hands.writer.db, 'event', chooseEntry(hands).id)
  if (opened) await editInAct(hands.writer, 'event', opened, { at: nextTime(hands) })
}

export const ACT_DEEDS = {
  requeen,
  split,
  merge,
  moveHive,
  treatYard,
  die: (hands) => endColony(startAct(hands.writer), hands.pick('hive').id, 'dead', details(hands)),
  restock: (hands) =>
    restockHive(startAct(hands.writer), hands.pick('hive').id, {
      ...details(hands),
      origin: 'swarm',
    }),
  redate,
  undo: (hands) => undoAct(hands.writer, { actId: String(chooseEntry(hands).fields.actId) }),
} satisfies Record<string, (hands: Hands) => Promise<unknown>>
