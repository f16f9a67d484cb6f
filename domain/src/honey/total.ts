import { countBy } from 'es-toolkit/array/countBy'
import { sumBy } from 'es-toolkit/math/sumBy'
import type { HoneyLot } from '../records'
import { givenByDeleted, type Portion } from './portions'

export interface HoneyTotal {
  kg: number
  isEstimate: boolean
  /** How many takes and harvests stand behind it. */
  records: number
  /** How many of those have no weight yet. */
  waiting: number
}

/** The honey of a hive, a queen, an apiary or a lot. Shares are a weighing only as a whole lot. */
export function honeyTotal(portions: Portion[]): HoneyTotal {
  const shares = portions.filter(({ basis }) => basis === 'share')
  const held = countBy(portions, ({ lotId }) => lotId ?? '')
  return {
    kg: sumBy(portions, ({ kg }) => kg),
    isEstimate:
      portions.some(({ basis }) => basis === 'estimate') ||
      shares.some(({ lotId, sharedBy }) => held[lotId ?? ''] !== sharedBy),
    records: portions.length,
    waiting: portions.filter(({ basis }) => basis === 'waiting').length,
  }
}

/** All that went into a lot that was not weighed, also from hives that have since been deleted. */
export function honeyInLot(lot: HoneyLot, portions: Portion[]): HoneyTotal {
  const held = honeyTotal(portions)
  const gone = givenByDeleted(lot, portions)
  const goneHarvests = gone.kg > 0 ? 1 : 0
  const goneTakes = gone.frames > 0 ? 1 : 0
  return {
    ...held,
    kg: held.kg + gone.kg,
    records: held.records + goneHarvests + goneTakes,
    waiting: held.waiting + goneTakes,
  }
}

/** How many hives have honey among these that is not weighed yet. */
export function hivesWaiting(portions: Portion[]): number {
  return new Set(portions.filter(({ basis }) => basis === 'waiting').map(({ hiveId }) => hiveId))
    .size
}
