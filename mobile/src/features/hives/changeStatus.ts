import { planUndo, type Act, type Undo } from '@broodbook/domain/acts'
import { journalOf } from '@broodbook/domain/archive'
import { dayOf } from '@broodbook/domain/dates'
import {
  ENDINGS,
  hiveStatus,
  isEnding,
  isLiving,
  lastEnding,
  type Ending,
} from '@broodbook/domain/hives'
import type { Hive, HiveEvent, Queen } from '@broodbook/domain/records'
import {
  applyUndo,
  endColony,
  endQueen,
  readChronicle,
  readQueens,
  readSetting,
  readUndo,
  restockHive,
  startAct,
} from '@/core/data'
import { findRecord, InvalidFields, type Db, type Writer } from '@/core/journal'
import type { HiveValues } from './hiveValues'

/** Does what a new status on the hive's form stands for. */
export async function changeStatus(writer: Writer, hive: Hive, values: HiveValues): Promise<void> {
  const { status, at, isMistake, newOrigin } = values
  const deathCause = status === 'dead' ? values.deathCause : null
  const act = startAct(writer)

  if (isEnding(status)) {
    if (isLiving(hive.status)) return endColony(act, hive.id, status, { at, deathCause })
    return correctEnding(writer, hive.id, status)
  }
  if (isLiving(hive.status)) {
    // Active needs a queen, once a colony has had any.
    const shown = hiveStatus(status, await readQueens(writer.db, hive.id))
    if (status === 'active' && shown !== status) throw new InvalidFields({ status: 'needs_queen' })
  } else {
    if (isMistake === null) throw new InvalidFields({ isMistake: 'required' })
    if (!isMistake) return restockHive(act, hive.id, { at, origin: newOrigin, status })
    await revive(writer, hive.id)
  }
  if (status === 'queenless')
    await endQueen(act, hive.id, { endedOn: dayOf(at), endReason: 'lost' }, 'status')
  await writer.update('hive', hive.id, { status })
}

/** The colony went on the same day, but in another way. */
async function correctEnding(writer: Writer, hiveId: string, status: Ending): Promise<void> {
  const { changes, queens } = await readChronicle(writer.db, [hiveId])
  const ending = lastEnding(changes)
  if (ending?.actId && ending.otherHiveId) throw new InvalidFields({ status: 'undo_merge' })

  const { entry, endReason } = ENDINGS[status]
  await writer.update('hive', hiveId, { status })
  if (!ending || ending.otherHiveId) return
  await writer.update('event', ending.id, { ...entry, deathCause: null })
  for (const { id } of endedBy(ending, queens)) await writer.update('queen', id, { endReason })
}

/** Release 1.0 did not link a queen to the death that ended her, but gave her its day. */
function endedBy(ending: HiveEvent, queens: Queen[]): Queen[] {
  return queens.filter(({ endActId, endedOn, endReason }) =>
    ending.actId
      ? endActId === ending.actId
      : endedOn === dayOf(ending.at) && endReason === ending.change,
  )
}

/** What taking back the end of a hive's colony comes to. Null if no entry records that end. */
export async function readRevival(db: Db, hiveId: string): Promise<Undo | null> {
  const { changes, queens } = await readChronicle(db, [hiveId])
  const ending = lastEnding(changes)
  if (!ending) return null
  if (ending.actId) return readUndo(db, { actId: ending.actId })

  const nothing = journalOf(() => [])
  const act: Act = {
    id: ending.id,
    made: { ...nothing, event: [{ ...ending, formerStatus: 'active' }] },
    changed: {
      ...nothing,
      queen: endedBy(ending, queens).map((queen) => ({ ...queen, endActId: ending.id })),
    },
  }
  return planUndo(act, await readSetting(db, act))
}

async function revive(writer: Writer, hiveId: string): Promise<void> {
  const undo = await readRevival(writer.db, hiveId)
  if (!undo) return
  if (undo.obstacle) throw new InvalidFields({ status: 'undo_merge' })
  await applyUndo(writer, undo)
  // Two phones may each have entered its end.
  const hive = await findRecord(writer.db, 'hive', hiveId)
  if (hive && !isLiving(hive.status)) await revive(writer, hiveId)
}
