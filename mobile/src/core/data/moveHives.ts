import { nameKey } from '@broodbook/domain/hives'
import type { Apiary, HiveEvent } from '@broodbook/domain/records'
import { eq } from 'drizzle-orm'
import { countBy } from 'es-toolkit/array/countBy'
import { findRecord, hives, InvalidFields, RecordGone, type Db } from '@/core/journal'
import type { ActWriter } from './acts'
import { keepingOrder } from './chronicle'
import { findPlacedHive } from './hives'
import { withTakeOuts } from './takeOuts'

/** What a keeper can say of any colony change. */
export type ChangeDetails = Pick<HiveEvent, 'at'> & Partial<Pick<HiveEvent, 'note' | 'photoKeys'>>

/** With no name, the hive keeps its own. */
interface Mover {
  id: string
  name?: string
}

/** Moves hives to an apiary. One that stands there already is only renamed. */
export async function moveHives(
  act: ActWriter,
  movers: Mover[],
  apiaryId: string,
  details: ChangeDetails,
): Promise<void> {
  const to = await findRecord(act.db, 'apiary', apiaryId)
  if (!to) throw new InvalidFields({ apiaryId: 'invalid' })
  const ids = movers.map(({ id }) => id)
  await keepingOrder(act.db, ids, 'at', () =>
    withTakeOuts(act, async () => {
      for (const mover of movers) await moveHive(act, mover, to, details)
    }),
  )
  await checkNames(act.db, ids, apiaryId)
}

/** The entry holds both apiaries' names, since the register needs them after an apiary is deleted. */
async function moveHive(
  act: ActWriter,
  mover: Mover,
  to: Apiary,
  details: ChangeDetails,
): Promise<void> {
  const hive = await findPlacedHive(act.db, mover.id)
  if (!hive) throw new RecordGone()
  const { name = hive.name } = mover
  const formerName = name === hive.name ? null : hive.name
  const stays = hive.apiaryId === to.id
  if (stays && formerName === null) return

  const way = {
    fromApiaryId: hive.apiaryId,
    fromApiaryName: hive.apiaryName,
    toApiaryId: to.id,
    toApiaryName: to.name,
  }
  await act.update('hive', hive.id, { apiaryId: to.id, name })
  await act.create('event', {
    ...details,
    ...(stays ? { change: 'renamed' } : { change: 'moved', ...way }),
    hiveId: hive.id,
    kind: 'colonyChange',
    formerName,
  })
}

async function checkNames(db: Db, hiveIds: string[], apiaryId: string): Promise<void> {
  const there = await db
    .select({ id: hives.id, name: hives.name })
    .from(hives)
    .where(eq(hives.apiaryId, apiaryId))
  const uses = countBy(there, ({ name }) => nameKey(name))
  if (there.some(({ id, name }) => uses[nameKey(name)] !== 1 && hiveIds.includes(id))) {
    throw new InvalidFields({ name: 'name_taken' })
  }
}
