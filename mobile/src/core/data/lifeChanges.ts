import { dayOf } from '@broodbook/domain/dates'
import { ENDINGS, isLiving, type Ending } from '@broodbook/domain/hives'
import type { Hive, HiveEvent } from '@broodbook/domain/records'
import { and, eq, isNull } from 'drizzle-orm'
import { findRecord, InvalidFields, RecordGone, tasks, type Db } from '@/core/journal'
import type { ActWriter } from './acts'
import { keepingOrder } from './chronicle'
import { flagHive } from './flagHive'
import { readLivesOfHive } from './lives'
import type { ChangeDetails } from './moveHives'
import { endQueen, readQueens } from './queenChanges'
import { withTakeOuts } from './takeOuts'

/** Another phone may have ended the colony since the form was opened. */
export async function livingHive(db: Db, hiveId: string, field: string): Promise<Hive> {
  const hive = await findRecord(db, 'hive', hiveId)
  if (!hive || !isLiving(hive.status)) throw new InvalidFields({ [field]: 'colony_gone' })
  return hive
}

/** Its queen ends with it. Its open tasks are hidden for as long as it is gone. */
export async function endColony(
  act: ActWriter,
  hiveId: string,
  status: Ending,
  details: ChangeDetails & Partial<Pick<HiveEvent, 'deathCause'>>,
): Promise<void> {
  const { status: formerStatus } = await livingHive(act.db, hiveId, 'at')
  const { entry, endReason } = ENDINGS[status]
  await keepingOrder(act.db, [hiveId], 'at', async () => {
    await act.create('event', { ...details, ...entry, hiveId, kind: 'colonyChange', formerStatus })
    await endQueen(act, hiveId, { endedOn: dayOf(details.at), endReason }, 'at')
  })
  await withTakeOuts(act, () => act.update('hive', hiveId, { status }))
}

/** Starts a new colony in the box. The queens, open tasks and flag stay with the old one. */
export async function restockHive(
  act: ActWriter,
  hiveId: string,
  {
    status = 'active',
    ...details
  }: ChangeDetails & Pick<Hive, 'origin'> & Partial<Pick<Hive, 'status'>>,
): Promise<void> {
  const hive = await findRecord(act.db, 'hive', hiveId)
  if (!hive) throw new RecordGone()
  if (isLiving(hive.status)) throw new InvalidFields({ at: 'colony_living' })

  await keepingOrder(act.db, [hiveId], 'at', async () => {
    await act.create('event', {
      ...details,
      hiveId,
      kind: 'colonyChange',
      change: 'restocked',
      formerStatus: hive.status,
    })
    await act.update('hive', hiveId, { status })
    await leaveQueensBehind(act, hiveId)
  })
  await flagHive(act, hiveId, { flag: 'none', flagNote: '' })
  const open = await act.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.hiveId, hiveId), isNull(tasks.doneAt), isNull(tasks.restockActId)))
  for (const { id } of open) await act.update('task', id, { restockActId: act.actId })
}

async function leaveQueensBehind(act: ActWriter, hiveId: string): Promise<void> {
  const end = (await readLivesOfHive(act.db, hiveId)).at(-2)?.end
  for (const queen of await readQueens(act.db, hiveId)) {
    if (queen.restockActId) continue
    await act.update('queen', queen.id, { restockActId: act.actId })
    // Release 1.0 left her open when a hive was marked dead on its form.
    if (queen.endedOn !== null || !end) continue
    const endedOn = end.on < queen.startedOn ? queen.startedOn : end.on
    const { endReason } = ENDINGS[end.as]
    await act.update('queen', queen.id, { endedOn, endReason, endActId: act.actId })
  }
}
