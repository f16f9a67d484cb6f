import { orderBy } from 'es-toolkit/array/orderBy'
import { uniq } from 'es-toolkit/array/uniq'
import { sumBy } from 'es-toolkit/math/sumBy'
import type { FeedAmount } from '../feeding'
import { ageInDays, FRESH_FOR_DAYS, type Figure, type Figures } from '../figures'
import type { Hive, HiveEvent, HoneyTake } from '../records'
import { COLONY_KG, fullFrameKg, storedKg } from './yields'

const BASES = ['framesOfStores', 'weightKg'] as const

type Basis = (typeof BASES)[number]

export interface StoresFacts
  extends Pick<Hive, 'type' | 'frameKg' | 'emptyKg'>, Pick<Figures, Basis> {
  /** Of these three, at least those since the two figures. */
  superChanges: { at: string; added: number }[]
  takes: Pick<HoneyTake, 'at'>[]
  events: (FeedAmount & Pick<HiveEvent, 'at' | 'kind' | 'change' | 'direction'>)[]
}

export interface Stores {
  kg: number
  basis: Basis
  figure: Figure
  /** The part of `kg` that feed has added since. */
  fedKg: number
  /** The kinds of feed since that could not be counted. */
  leftOut: (string | null)[]
}

/** Why there is no estimate, the most telling first. */
const LACKS = ['emptyKg', 'frameKg', 'belowEmpty', 'takenSince', 'nothingRecent'] as const

export type Lack = (typeof LACKS)[number]

/** A visit's harvest leaves its brood frames alone, but may have come after its weighing. */
function wereTakenSince(hive: StoresFacts, basis: Basis, { at }: Figure): boolean {
  const { events, takes, superChanges } = hive
  const harvests = [...takes, ...events.filter(({ kind }) => kind === 'harvest')]
  const splits = events.filter(({ change, direction }) => change === 'split' && direction === 'to')
  const supersOff = superChanges.filter(({ added }) => added < 0)
  if (splits.some((split) => split.at >= at)) return true
  return basis === 'weightKg'
    ? [...harvests, ...supersOff].some((taken) => taken.at >= at)
    : harvests.some((harvest) => harvest.at > at)
}

function measuredKg(hive: StoresFacts, basis: Basis, { value }: Figure): number | Lack {
  if (basis === 'framesOfStores') {
    const frameKg = fullFrameKg(hive)
    return frameKg === null ? 'frameKg' : value * frameKg
  }
  if (hive.emptyKg === null) return 'emptyKg'
  return value < hive.emptyKg ? 'belowEmpty' : Math.max(value - hive.emptyKg - COLONY_KG, 0)
}

function storesFrom(hive: StoresFacts, basis: Basis, today: string): Stores | Lack {
  const figure = hive[basis]
  if (!figure || ageInDays(figure, today) >= FRESH_FOR_DAYS) return 'nothingRecent'
  if (wereTakenSince(hive, basis, figure)) return 'takenSince'
  const kg = measuredKg(hive, basis, figure)
  if (typeof kg !== 'number') return kg

  const feeds = hive.events.filter(({ kind, at }) => kind === 'feeding' && at >= figure.at)
  const fedKg = sumBy(feeds, (feed) => storedKg(feed) ?? 0)
  const leftOut = feeds.filter((feed) => storedKg(feed) === null).map(({ feedType }) => feedType)
  return { kg: kg + fedKg, basis, figure, fedKg, leftOut: uniq(leftOut) }
}

export function isEstimate(stores: Stores | Lack): stores is Stores {
  return typeof stores !== 'string'
}

/** From the newer of a count and a weight, and from the lower if one visit gave both. */
export function storesOf(hive: StoresFacts, today: string): Stores | Lack {
  const both = BASES.map((basis) => storesFrom(hive, basis, today))
  const [best] = orderBy(
    both.filter(isEstimate),
    [({ figure }) => figure.at, 'kg'],
    ['desc', 'asc'],
  )
  return best ?? LACKS.find((lack) => both.includes(lack)) ?? 'nothingRecent'
}
