import { countBy } from 'es-toolkit/array/countBy'
import { groupBy } from 'es-toolkit/array/groupBy'
import { keyBy } from 'es-toolkit/array/keyBy'
import { partition } from 'es-toolkit/array/partition'
import { sumBy } from 'es-toolkit/math/sumBy'
import { findKey } from 'es-toolkit/object/findKey'
import { mapValues } from 'es-toolkit/object/mapValues'
import { lineageOf } from '../archive/lineage'
import type { HiveEvent, HoneyLot, HoneyTake, PartOfLot } from '../records'

export const USUAL_FRAMES_PER_SUPER = 10

/** Weights that are shown rounded and typed again differ by less than this. */
const SAME_WEIGHT_KG = 0.05

/** So many equal weights of one moment are no coincidence. */
const ALIKE_IN_A_BATCH = 3

/** A take, which has no weight, or a plain harvest, which has no supers. */
export interface Gathered
  extends
    Pick<HoneyTake, 'id' | 'hiveId' | 'at' | 'supersTaken' | 'frames' | 'lotId' | 'actId'>,
    Pick<HiveEvent, 'honeyKg' | 'isEstimate'> {
  type: 'honeyTake' | 'event'
  /** The keeper's calendar day of `at`. */
  day: string
}

/** What a take or a harvest counts for. Every total of honey is a sum of these. */
export interface Portion extends Gathered {
  /** Null too if its lot has been deleted. */
  lot: HoneyLot | null
  /** Zero while it is waiting to be weighed. */
  kg: number
  basis: 'weighed' | 'share' | 'estimate' | 'waiting'
  /** For a share, how many portions it takes to make its lot whole. */
  sharedBy?: number
}

function asEntered(one: Gathered, lot: HoneyLot | null): Portion {
  const withWeight = one.isEstimate ? 'estimate' : 'weighed'
  return { ...one, lot, kg: one.honeyKg ?? 0, basis: one.honeyKg === null ? 'waiting' : withWeight }
}

type Given = Omit<PartOfLot, 'hiveId'>
type DeletedParts = Pick<HoneyLot, 'deletedHives' | 'deletedFrames' | 'deletedKg'>

/** A hive that is among the `members` is back: its delete was refused, or an archive restored it. */
export function givenByDeleted(lot: DeletedParts, members: { hiveId: string }[]): Given {
  const lastParts = keyBy(lot.deletedHives, ({ hiveId }) => lineageOf(hiveId))
  const gone = Object.entries(lastParts).flatMap(([lineage, part]) =>
    members.some(({ hiveId }) => hiveId === part.hiveId || hiveId.startsWith(lineage)) ? [] : part,
  )
  return {
    frames: (lot.deletedFrames ?? 0) + sumBy(gone, ({ frames }) => frames),
    kg: (lot.deletedKg ?? 0) + sumBy(gone, ({ kg }) => kg),
  }
}

export function hasDeletedHives(lot: DeletedParts, members: { hiveId: string }[]): boolean {
  const { frames, kg } = givenByDeleted(lot, members)
  return frames > 0 || kg > 0
}

/** A take that names no amount counts as one frame. */
function framesOf({ supersTaken, frames }: Gathered, lot: HoneyLot): number {
  return (supersTaken ?? 0) * (lot.framesPerSuper ?? USUAL_FRAMES_PER_SUPER) + (frames ?? 0) || 1
}

export function givenTo(lot: HoneyLot, members: Gathered[]): Given {
  const takes = members.filter(({ honeyKg }) => honeyKg === null)
  return {
    frames: sumBy(takes, (take) => framesOf(take, lot)),
    kg: sumBy(members, ({ honeyKg }) => honeyKg ?? 0),
  }
}

/**
 * Harvests keep their weights, and takes share the rest by their frames. If there is no rest, or
 * no take to give it to, the lot's weight is shared by what the harvests weighed. A deleted hive's
 * part goes to nobody.
 */
export function shareLot(lot: HoneyLot, members: Gathered[]): Portion[] {
  const { lotKg } = lot
  const sharedBy = members.length + (hasDeletedHives(lot, members) ? 1 : 0)
  const kept = (some: Gathered[]): Portion[] => some.map((one) => asEntered(one, lot))
  const shared = (some: Gathered[], kgOf: (one: Gathered) => number): Portion[] =>
    some.map((one) => ({ ...one, lot, kg: kgOf(one), basis: 'share', sharedBy }))

  if (lotKg === null) return kept(members)
  const [takes, harvests] = partition(members, ({ honeyKg }) => honeyKg === null)
  const [held, gone] = [givenTo(lot, members), givenByDeleted(lot, members)]
  const given = { frames: held.frames + gone.frames, kg: held.kg + gone.kg }
  const rest = lotKg - given.kg
  if (Math.abs(rest) < SAME_WEIGHT_KG) return kept(members)
  if (given.frames > 0 && rest > 0)
    return [
      ...kept(harvests),
      ...shared(takes, (take) => (rest * framesOf(take, lot)) / given.frames),
    ]

  const byWeight = ({ honeyKg }: Gathered): number =>
    given.kg > 0 ? (lotKg * (honeyKg ?? 0)) / given.kg : lotKg / harvests.length
  return [...shared(harvests, byWeight), ...kept(takes)]
}

export type Entered = Pick<Gathered, 'at' | 'honeyKg' | 'actId'>

/** Release 1.0 and spreadsheets do not say whether one figure stood for many hives. */
export function mayBeOfBatch({ actId, honeyKg }: Entered): boolean {
  return actId === null && honeyKg !== null
}

/** The weight that most of a moment's harvests have. Some may have been corrected since. */
function batchWeightOf(ofOneMoment: Entered[]): string | undefined {
  return findKey(
    countBy(ofOneMoment, ({ honeyKg }) => String(honeyKg)),
    (alike) => alike >= ALIKE_IN_A_BATCH && alike > ofOneMoment.length / 2,
  )
}

function withOldBatchesMarked(gathered: Gathered[], ofTheirMoments: Entered[]): Gathered[] {
  const byMoment = groupBy(ofTheirMoments.filter(mayBeOfBatch), ({ at }) => at)
  const batchWeightAt = mapValues(byMoment, batchWeightOf)
  return gathered.map((one) =>
    mayBeOfBatch(one) && batchWeightAt[one.at] === String(one.honeyKg)
      ? { ...one, isEstimate: true }
      : one,
  )
}

/**
 * Counts each kilo once. With a lot's take or harvest, all the others of that lot must be given.
 * `ofTheirMoments` are the harvests that any hive has at the same times.
 */
export function portionsOf(
  gathered: Gathered[],
  lots: HoneyLot[],
  ofTheirMoments: Entered[] = gathered,
): Portion[] {
  const lotWith = keyBy(lots, ({ id }) => id)
  const byLot = groupBy(withOldBatchesMarked(gathered, ofTheirMoments), ({ lotId }) => lotId ?? '')
  return Object.entries(byLot).flatMap(([lotId, members]) => {
    const lot = lotWith[lotId]
    return lot ? shareLot(lot, members) : members.map((one) => asEntered(one, null))
  })
}
