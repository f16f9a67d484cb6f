import { groupBy } from 'es-toolkit/array/groupBy'
import { keyBy } from 'es-toolkit/array/keyBy'
import { partition } from 'es-toolkit/array/partition'
import { sumBy } from 'es-toolkit/math/sumBy'
import type { HiveEvent, HoneyLot, HoneyTake } from '../records'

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
  /** Among how many portions a share's weight was divided. */
  sharedBy?: number
}

function asEntered(one: Gathered, lot: HoneyLot | null): Portion {
  const withWeight = one.isEstimate ? 'estimate' : 'weighed'
  return { ...one, lot, kg: one.honeyKg ?? 0, basis: one.honeyKg === null ? 'waiting' : withWeight }
}

/**
 * Harvests keep their weights, and takes share the rest by their frames. If there is no rest, or
 * no take to give it to, the lot's weight is shared by what the harvests weighed.
 */
export function shareLot(lot: HoneyLot, members: Gathered[]): Portion[] {
  function divide(kg: number, among: Gathered[], sizeOf: (one: Gathered) => number): Portion[] {
    const whole = sumBy(among, sizeOf)
    const sharedBy = among.length
    return among.map((one) => {
      const part = whole > 0 ? sizeOf(one) / whole : 1 / sharedBy
      return { ...one, lot, kg: kg * part, basis: 'share', sharedBy }
    })
  }
  const weightOf = ({ honeyKg }: Gathered): number => honeyKg ?? 0
  const framesOf = ({ supersTaken, frames }: Gathered): number =>
    (supersTaken ?? 0) * (lot.framesPerSuper ?? USUAL_FRAMES_PER_SUPER) + (frames ?? 0)
  const kept = (some: Gathered[]): Portion[] => some.map((one) => asEntered(one, lot))

  if (lot.lotKg === null) return kept(members)
  const [takes, harvests] = partition(members, ({ honeyKg }) => honeyKg === null)
  const rest = lot.lotKg - sumBy(harvests, weightOf)
  if (takes.length > 0 && rest > 0) return [...kept(harvests), ...divide(rest, takes, framesOf)]
  if (takes.length === 0 && Math.abs(rest) < SAME_WEIGHT_KG) return kept(harvests)
  return divide(lot.lotKg, members, weightOf)
}

/** Release 1.0 and spreadsheets do not say that one figure stood for many hives, but it shows. */
function withOldBatchesMarked(gathered: Gathered[]): Gathered[] {
  const unmarked = gathered.filter(({ actId, honeyKg }) => actId === null && honeyKg !== null)
  const batches = Object.values(groupBy(unmarked, ({ at }) => at)).filter(
    (all) => all.length >= ALIKE_IN_A_BATCH && all.every((one) => one.honeyKg === all[0]?.honeyKg),
  )
  const inBatch = new Set(batches.flat())
  return gathered.map((one) => (inBatch.has(one) ? { ...one, isEstimate: true } : one))
}

/** Counts each kilo once. With a lot's take or harvest, all the others of that lot must be given. */
export function portionsOf(gathered: Gathered[], lots: HoneyLot[]): Portion[] {
  const lotWith = keyBy(lots, ({ id }) => id)
  const byLot = groupBy(withOldBatchesMarked(gathered), ({ lotId }) => lotId ?? '')
  return Object.entries(byLot).flatMap(([lotId, members]) => {
    const lot = lotWith[lotId]
    return lot ? shareLot(lot, members) : members.map((one) => asEntered(one, null))
  })
}
