import { hiveIdsOf, planUndo, type Act, type Setting, type Undo } from '@broodbook/domain/acts'
import { PARENT_LINKS } from '@broodbook/domain/records'
import { inArray, sql } from 'drizzle-orm'
import { chunk } from 'es-toolkit/array/chunk'
import { uniq } from 'es-toolkit/array/uniq'
import { apiaries, columnsOf, hives, InvalidFields, type Db, type Writer } from '@/core/journal'
import { readAct, readRecordsWhere, type ActRef } from './acts'
import { readChronicle } from './chronicle'
import { withTakeOuts } from './takeOuts'
import { removeTask } from './taskChanges'

/** SQLite takes at most 32,766 values in a statement. */
const IDS_PER_DELETE = 5000

export async function readSetting(db: Db, act: Act): Promise<Setting> {
  const hiveIds = hiveIdsOf(act)
  return {
    ...(await readChronicle(db, hiveIds)),
    apiaries: await db.select().from(apiaries),
    hives: await db.select().from(hives).where(inArray(hives.id, hiveIds)),
    children: await readRecordsWhere(db, (type) =>
      PARENT_LINKS.filter(({ child, parent }) => child === type && act.made[parent].length > 0).map(
        ({ field, parent }) =>
          inArray(
            sql`${columnsOf(type)[field]}`,
            act.made[parent].map(({ id }) => id),
          ),
      ),
    ),
  }
}

export async function readUndo(db: Db, ref: ActRef): Promise<Undo> {
  const act = await readAct(db, ref)
  return planUndo(act, await readSetting(db, act))
}

export async function applyUndo(
  writer: Writer,
  { edits, removals, obstacle }: Undo,
): Promise<void> {
  if (obstacle) throw new InvalidFields({ at: 'out_of_order' })
  await withTakeOuts(writer, async () => {
    for (const { type, record, fields } of edits) await writer.update(type, record.id, fields)
    for (const type of uniq(removals.map((member) => member.type))) {
      const ids = removals.filter((member) => member.type === type).map(({ record }) => record.id)
      if (type === 'task') for (const id of ids) await removeTask(writer, id)
      else for (const some of chunk(ids, IDS_PER_DELETE)) await writer.removeMany(type, some)
    }
  })
}

/** It is planned afresh, so that what a sync has brought since the keeper was asked is spared too. */
export async function undoAct(writer: Writer, ref: ActRef): Promise<void> {
  await applyUndo(writer, await readUndo(writer.db, ref))
}
