import { hiveStatus, isRestock, numberedNames } from '@broodbook/domain/hives'
import { changedFields } from '@broodbook/domain/sync'
import { eq } from 'drizzle-orm'
import {
  isNameTaken,
  moveHives,
  readChronicle,
  redateAct,
  startAct,
  withTakeOuts,
} from '@/core/data'
import {
  events,
  findRecord,
  inspections,
  InvalidFields,
  type Db,
  type Writer,
} from '@/core/journal'
import { changeStatus } from './changeStatus'
import {
  isCorrection,
  ownFieldsOf,
  placeChange,
  type HiveValues,
  type OpenedHive,
} from './hiveValues'

/** With the status that its queens give it. */
export async function openHive(db: Db, hiveId: string): Promise<OpenedHive | null> {
  const hive = await findRecord(db, 'hive', hiveId)
  if (!hive) return null
  const { queens, changes } = await readChronicle(db, [hiveId])
  const has = async (table: typeof events | typeof inspections): Promise<boolean> =>
    (await db.$count(table, eq(table.hiveId, hiveId))) > 0
  return {
    ...hive,
    status: hiveStatus(hive.status, queens),
    wasRestocked: changes.some(isRestock),
    hasRecords: (await has(inspections)) || (await has(events)),
  }
}

/** Adds `count` hives, whose names count on from the one given. */
export async function addHives(writer: Writer, values: HiveValues): Promise<void> {
  for (const name of numberedNames(values.name, values.count)) {
    const hive = { ...ownFieldsOf(values), name }
    if (await isNameTaken(writer.db, hive)) throw new InvalidFields({ name: 'name_taken' })
    await writer.create('hive', hive)
  }
}

export async function editHive(
  writer: Writer,
  opened: OpenedHive,
  values: HiveValues,
): Promise<void> {
  const { id, actId } = opened
  const { name, apiaryId, status, ...plain } = ownFieldsOf(values)
  const current = await findRecord(writer.db, 'hive', id)
  // Another phone deleted it meanwhile. The sync screen then offers to save it as new.
  if (!current) return writer.edit('hive', opened, ownFieldsOf(values))

  await writer.edit('hive', opened, plain)
  if (actId)
    await redateAct(
      writer,
      actId,
      { from: opened.establishedOn, to: plain.establishedOn },
      'establishedOn',
    )
  if (isCorrection(opened, values)) await correctPlace(writer, opened, values)
  else {
    // What the form left alone stays as sync has made it since.
    const moved = { ...current, ...changedFields('hive', { ...opened }, { name, apiaryId }) }
    await moveHives(startAct(writer), [moved], moved.apiaryId, { at: values.at })
  }
  if (status !== opened.status) await changeStatus(writer, opened, values)
}

/** The hive has had this name and place since its last move, or all along. */
async function correctPlace(writer: Writer, opened: OpenedHive, values: HiveValues): Promise<void> {
  const { name, apiaryId } = values
  const change = placeChange(opened, values)
  if (change && (await isNameTaken(writer.db, { id: opened.id, name, apiaryId }))) {
    throw new InvalidFields({ name: 'name_taken' })
  }
  await withTakeOuts(writer, () => writer.edit('hive', opened, { name, apiaryId }))
  if (change !== 'moved') return

  const { changes } = await readChronicle(writer.db, [opened.id])
  const move = changes.filter(({ toApiaryId }) => toApiaryId !== null).at(-1)
  if (move?.fromApiaryId === apiaryId) throw new InvalidFields({ apiaryId: 'undo_move' })
  const apiary = await findRecord(writer.db, 'apiary', apiaryId)
  if (!apiary) throw new InvalidFields({ apiaryId: 'invalid' })
  if (move)
    await writer.update('event', move.id, { toApiaryId: apiaryId, toApiaryName: apiary.name })
}
