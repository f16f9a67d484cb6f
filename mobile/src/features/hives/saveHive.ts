import { dayOf } from '@broodbook/domain/dates'
import { hiveStatus, numberedNames, sameName } from '@broodbook/domain/hives'
import type { Fields, Hive } from '@broodbook/domain/records'
import { endQueen, isNameTaken, moveHive, readQueens } from '@/core/data'
import { findRecord, InvalidFields, type Db, type Writer } from '@/core/journal'

/** The hive as its form shows it: with the status that its queens give it. */
export async function openHive(db: Db, hiveId: string): Promise<Hive | null> {
  const hive = await findRecord(db, 'hive', hiveId)
  return hive && { ...hive, status: hiveStatus(hive.status, await readQueens(db, hiveId)) }
}

/** Adds `count` hives, whose names count on from the one given. */
export async function addHives(
  writer: Writer,
  fields: Fields<'hive'>,
  count: number,
): Promise<void> {
  for (const name of numberedNames(fields.name, count)) {
    const hive = { ...fields, name }
    if (await isNameTaken(writer.db, hive)) throw new InvalidFields({ name: 'name_taken' })
    await writer.create('hive', hive)
  }
}

export async function editHive(
  writer: Writer,
  opened: Hive,
  fields: Fields<'hive'>,
): Promise<void> {
  const isRenamed = !sameName(opened.name, fields.name)
  if (isRenamed && (await isNameTaken(writer.db, { ...fields, id: opened.id }))) {
    throw new InvalidFields({ name: 'name_taken' })
  }
  if (fields.status !== opened.status) await squareQueens(writer, opened.id, fields)
  if (fields.apiaryId !== opened.apiaryId) await moveHive(writer, opened, fields)
  await writer.edit('hive', opened, fields)
}

/** Queenless ends the open queen. Active needs one, once a hive has had any. */
async function squareQueens(
  writer: Writer,
  hiveId: string,
  { status }: Fields<'hive'>,
): Promise<void> {
  if (status === 'queenless') {
    await endQueen(writer, hiveId, { endedOn: dayOf(new Date()), endReason: 'lost' }, 'status')
  } else if (hiveStatus(status, await readQueens(writer.db, hiveId)) === 'queenless') {
    throw new InvalidFields({ status: 'needs_queen' })
  }
}
