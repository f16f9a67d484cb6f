import { dayOf } from '@broodbook/domain/dates'
import { hiveStatus, isLiving } from '@broodbook/domain/hives'
import { hiveFields, type EndReason, type Hive, type HiveEvent } from '@broodbook/domain/records'
import { and, eq, isNull } from 'drizzle-orm'
import { pick } from 'es-toolkit/object/pick'
import { endQueen, isNameTaken, readQueens } from '@/core/data'
import { findRecord, InvalidFields, tasks, type Writer } from '@/core/journal'

export type Details = Pick<HiveEvent, 'at' | 'note' | 'photoKeys'>

export interface Merge extends Details {
  otherHiveId: string
  /** Whether this hive's queen goes to the other hive. */
  queenGoes: boolean
}

export interface Split extends Merge, Pick<Hive, 'name' | 'apiaryId'> {}

/** In place of a split's other hive: one is made, with the split's name and apiary. */
export const NEW_HIVE = 'new'

export async function splitHive(writer: Writer, hive: Hive, split: Split): Promise<void> {
  const other =
    split.otherHiveId === NEW_HIVE
      ? await addHalf(writer, hive, split)
      : await otherHive(writer, split)
  if (split.queenGoes) await sendQueen(writer, hive, other, split)
  await setStatusIfNoProfile(writer, split.queenGoes ? hive : other, 'queenless')
  await linkTimelines(writer, 'split', hive, other, split)
}

export async function mergeHive(writer: Writer, hive: Hive, merge: Merge): Promise<void> {
  const other = await otherHive(writer, merge)
  if (merge.queenGoes) await sendQueen(writer, hive, other, merge)
  else await endQueenOf(writer, hive, 'replaced', merge)
  await writer.update('hive', hive.id, { status: 'merged' })
  await linkTimelines(writer, 'merge', hive, other, merge)
}

export async function recordDeath(
  writer: Writer,
  hive: Hive,
  { dropTasks, ...details }: Details & { dropTasks: boolean },
): Promise<void> {
  await endQueenOf(writer, hive, 'died', details)
  await writer.update('hive', hive.id, { status: 'dead' })
  await writer.create('event', {
    ...details,
    hiveId: hive.id,
    kind: 'colonyChange',
    change: 'died',
  })
  if (!dropTasks) return
  const undone = await writer.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.hiveId, hive.id), isNull(tasks.doneAt)))
  for (const { id } of undone) await writer.remove('task', id)
}

async function otherHive({ db }: Writer, { otherHiveId }: Merge): Promise<Hive> {
  const other = await findRecord(db, 'hive', otherHiveId)
  if (!other) throw new InvalidFields({ otherHiveId: 'invalid' })
  return other
}

async function addHalf(writer: Writer, hive: Hive, { name, apiaryId, at }: Split): Promise<Hive> {
  if (await isNameTaken(writer.db, { name, apiaryId }))
    throw new InvalidFields({ name: 'name_taken' })
  const half = {
    name,
    apiaryId,
    type: hive.type,
    origin: 'split',
    establishedOn: dayOf(at),
    status: 'queenless',
    flag: 'none',
    flagNote: '',
  } as const
  return { ...hiveFields.parse(half), id: await writer.create('hive', half) }
}

async function endQueenOf(
  writer: Writer,
  hive: Hive,
  endReason: EndReason,
  { at }: Details,
): Promise<void> {
  await endQueen(writer, hive.id, { endedOn: dayOf(at), endReason }, 'at')
}

/** She ends in one hive and gets a new profile in the other, so that both histories stay whole. */
async function sendQueen(writer: Writer, from: Hive, to: Hive, details: Details): Promise<void> {
  if (hiveStatus(from.status, await readQueens(writer.db, from.id)) === 'queenless') return
  const day = dayOf(details.at)
  const queen = await endQueen(writer, from.id, { endedOn: day, movedToHiveId: to.id }, 'at')
  await endQueenOf(writer, to, 'replaced', details)
  await setStatusIfNoProfile(writer, to, 'active')
  if (queen) {
    const profile = pick(queen, ['year', 'origin', 'markColor', 'markNumber', 'photoKeys'])
    await writer.create('queen', { ...profile, hiveId: to.id, startedOn: day })
  } else if ((await readQueens(writer.db, to.id)).length > 0) {
    // A hive with profiles would show as queenless for want of hers.
    throw new InvalidFields({ queenGoes: 'needs_profile' })
  }
}

/** The status of a hive that has queen profiles follows from them. */
async function setStatusIfNoProfile(
  writer: Writer,
  hive: Hive,
  status: 'active' | 'queenless',
): Promise<void> {
  const hasProfiles = (await readQueens(writer.db, hive.id)).length > 0
  if (!hasProfiles && isLiving(hive.status)) await writer.update('hive', hive.id, { status })
}

async function linkTimelines(
  writer: Writer,
  change: 'split' | 'merge',
  from: Hive,
  to: Hive,
  { at, note, photoKeys }: Details,
): Promise<void> {
  const sides = [
    { hiveId: from.id, direction: 'to', otherHiveId: to.id, otherHiveName: to.name },
    { hiveId: to.id, direction: 'from', otherHiveId: from.id, otherHiveName: from.name },
  ] as const
  for (const side of sides) {
    await writer.create('event', { ...side, at, note, photoKeys, kind: 'colonyChange', change })
  }
}
