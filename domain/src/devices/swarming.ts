import { getHours } from 'date-fns/getHours'
import { getMonth } from 'date-fns/getMonth'
import { takeWhile } from 'es-toolkit/array/takeWhile'
import { round } from 'es-toolkit/math/round'
import { dayOf, inZone } from '../dates'
import type { Hemisphere } from '../season/seasons'
import { withoutOutliers } from './outliers'
import { hoursBetween, isSudden, kgBetween, type Weighing } from './weighings'

const SWARM_KG = { least: 1, most: 4 }
const LEAVES_WITHIN_HOURS = 2
const LASTS_HOURS = 2
/** Foragers are home again within this time. */
const FORAGING_HOURS = 12
const FLYING_HOURS = { from: 8, until: 18 }
const SWARMING_MONTHS = { north: [3, 4, 5, 6, 7], south: [9, 10, 11, 12, 1] }

export interface WeightDrop {
  /** A reading just before it. */
  at: string
  kg: number
}

/** It looks two readings on, since the mean over the moment of a drop splits it in two. */
function dropAfter(before: Weighing, index: number, series: Weighing[]): WeightDrop[] {
  const [earlier, after, later] = [series[index - 2], series[index + 2], series[index + 4]]
  if (!earlier || !after || !later) return []
  const kg = -kgBetween(before, after)
  if (kg < SWARM_KG.least || kg > SWARM_KG.most) return []

  // Foragers leave over hours, and a swarm in minutes.
  const isAtOnce =
    hoursBetween(before, after) <= LEAVES_WITHIN_HOURS &&
    !isSudden(earlier, before) &&
    Math.min(kgBetween(earlier, before), kgBetween(after, later)) > -kg / 4
  const following = takeWhile(
    series.slice(index + 2),
    (one) => hoursBetween(after, one) <= FORAGING_HOURS,
  )
  const lasts =
    following.some((one) => hoursBetween(after, one) >= LASTS_HOURS) &&
    following.every((one) => kgBetween(before, one) < -kg / 4)
  return isAtOnce && lasts ? [{ at: before.at, kg: round(kg, 1) }] : []
}

/** The sudden and lasting losses of a swarm's weight in one scale's readings, oldest first. */
export function weightDropsIn(readings: Weighing[]): WeightDrop[] {
  const found = withoutOutliers(readings).flatMap(dropAfter)
  return found.filter((drop, index) => {
    const previous = found[index - 1]
    return !previous || hoursBetween(previous, drop) > LEAVES_WITHIN_HOURS
  })
}

export interface SwarmFacts {
  hemisphere: Hemisphere
  establishedOn: string
  lastInspectionAt: string | null
  /** When other work was recorded on the hive, which may have taken the weight off. */
  visits: string[]
}

/** Visits count by the day, since keepers often write one down hours later. */
export function mayHaveSwarmed({ at }: WeightDrop, hive: SwarmFacts, timeZone?: string): boolean {
  const day = dayOf(at, timeZone)
  const hour = getHours(at, inZone(timeZone))
  return (
    SWARMING_MONTHS[hive.hemisphere].includes(getMonth(at, inZone(timeZone)) + 1) &&
    hour >= FLYING_HOURS.from &&
    hour < FLYING_HOURS.until &&
    dayOf(hive.lastInspectionAt ?? hive.establishedOn, timeZone) < day &&
    hive.visits.every((visit) => dayOf(visit, timeZone) !== day)
  )
}
