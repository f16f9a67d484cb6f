import { dayOf } from '@broodbook/domain/dates'
import { hiveStatus } from '@broodbook/domain/hives'
import { profileOf } from '@broodbook/domain/queens'
import type { Hive, HiveEvent } from '@broodbook/domain/records'
import {
  endQueen,
  isNameTaken,
  keepingOrder,
  livingHive,
  readQueens,
  withTakeOuts,
  type ActWriter,
} from '@/core/data'
import { findRecord, InvalidFields } from '@/core/journal'

export type Details = Pick<HiveEvent, 'at' | 'note' | 'photoKeys'>

export interface Merge extends Details {
  otherHiveId: string
  /** Whether this hive's queen goes to the other hive. */
  queenGoes: boolean
}

export interface Split extends Merge, Pick<Hive, 'name' | 'apiaryId'> {
  /** Must be said if the other hive has a queen. */
  otherQueenStays?: boolean | null
}

/** In place of a split's other hive: one is made, with the split's name and apiary. */
export const NEW_HIVE = 'new'

/** Returns the other hive's id. */
export async function splitHive(act: ActWriter, hiveId: string, split: Split): Promise<string> {
  const hive = await livingHive(act.db, hiveId, 'at')
  const otherId =
    split.otherHiveId === NEW_HIVE ? await addHalf(act, hive, split) : split.otherHiveId
  const other = await livingHive(act.db, otherId, 'otherHiveId')

  await keepingOrder(act.db, [hive.id, other.id], 'at', async () => {
    if (await hasQueen(act, other)) await settleOtherQueen(act, other, split)
    if (split.queenGoes) {
      await sendQueen(act, hive, other, split)
      await setStatusIfNoProfile(act, hive, 'queenless')
    }
    await linkTimelines(act, 'split', hive, other, split)
  })
  return other.id
}

export async function mergeHive(act: ActWriter, hiveId: string, merge: Merge): Promise<void> {
  const hive = await livingHive(act.db, hiveId, 'at')
  const other = await livingHive(act.db, merge.otherHiveId, 'otherHiveId')

  await keepingOrder(act.db, [hive.id, other.id], 'at', async () => {
    if (merge.queenGoes) await sendQueen(act, hive, other, merge)
    else await replaceQueen(act, hive, merge)
    await withTakeOuts(act, () => act.update('hive', hive.id, { status: 'merged' }))
    await linkTimelines(act, 'merge', hive, other, merge)
  })
}

async function addHalf(
  act: ActWriter,
  { type }: Hive,
  { name, apiaryId, at }: Split,
): Promise<string> {
  if (await isNameTaken(act.db, { name, apiaryId })) throw new InvalidFields({ name: 'name_taken' })
  return act.create('hive', {
    name,
    apiaryId,
    type,
    origin: 'split',
    establishedOn: dayOf(at),
    status: 'queenless',
  })
}

async function hasQueen({ db }: ActWriter, hive: Hive): Promise<boolean> {
  return hiveStatus(hive.status, await readQueens(db, hive.id)) === 'active'
}

async function keepsProfiles({ db }: ActWriter, hive: Hive): Promise<boolean> {
  return (await readQueens(db, hive.id)).some(({ restockActId }) => !restockActId)
}

async function settleOtherQueen(act: ActWriter, other: Hive, split: Split): Promise<void> {
  const { queenGoes, otherQueenStays = null } = split
  if (otherQueenStays === null) throw new InvalidFields({ otherQueenStays: 'required' })
  if (otherQueenStays && queenGoes) throw new InvalidFields({ otherQueenStays: 'one_queen' })
  if (otherQueenStays) return
  await replaceQueen(act, other, split)
  await setStatusIfNoProfile(act, other, 'queenless')
}

async function replaceQueen(act: ActWriter, hive: Hive, { at }: Details): Promise<void> {
  await endQueen(act, hive.id, { endedOn: dayOf(at), endReason: 'replaced' }, 'at')
}

/** She ends in one hive and gets a new profile in the other, so that both histories stay whole. */
async function sendQueen(act: ActWriter, from: Hive, to: Hive, details: Details): Promise<void> {
  if (!(await hasQueen(act, from))) return
  const day = dayOf(details.at)
  const queen = await endQueen(act, from.id, { endedOn: day, movedToHiveId: to.id }, 'at')
  await replaceQueen(act, to, details)
  await setStatusIfNoProfile(act, to, 'active')
  if (queen) await act.create('queen', { ...profileOf(queen), hiveId: to.id, startedOn: day })
  // A hive with profiles would show as queenless for want of hers.
  else if (await keepsProfiles(act, to)) throw new InvalidFields({ queenGoes: 'needs_profile' })
}

/** The status of a hive that has queen profiles follows from them. */
async function setStatusIfNoProfile(
  act: ActWriter,
  hive: Hive,
  status: 'active' | 'queenless',
): Promise<void> {
  if (!(await keepsProfiles(act, hive))) await act.update('hive', hive.id, { status })
}

/** `from` and `to` are the hives as they were before the change. */
async function linkTimelines(
  act: ActWriter,
  change: 'split' | 'merge',
  from: Hive,
  to: Hive,
  { at, note, photoKeys }: Details,
): Promise<void> {
  const shared = { at, note, photoKeys, kind: 'colonyChange', change } as const
  for (const [hive, direction, other] of [
    [from, 'to', to],
    [to, 'from', from],
  ] as const) {
    const now = await findRecord(act.db, 'hive', hive.id)
    await act.create('event', {
      ...shared,
      hiveId: hive.id,
      direction,
      otherHiveId: other.id,
      otherHiveName: other.name,
      formerStatus: now?.status === hive.status ? null : hive.status,
    })
  }
}
