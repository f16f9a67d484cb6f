import type { Portion } from '../honey'
import type { Citation } from '../records'
import type { Colony } from './colonies'
import type { Details } from './details'
import type { Facts } from './facts'
import type { Finding } from './finding'
import type { Source } from './sources'

/**
 * It decides which operations a measure takes.
 * - `level`: a figure that is checked now and then, such as frames of bees
 * - `gauge`: a figure that is known only as it is now, such as a queen's age
 * - `deed`: something done or befallen, such as a feeding or a death
 * - `finding`: a yes or no at an inspection
 * - `state`: a yes or no today
 */
export type Shape = 'level' | 'gauge' | 'deed' | 'finding' | 'state'

/** One thing that the journal says about a hive. */
export interface Entry {
  /** An instant or a day. */
  at?: string
  /** The last day of something that lasts. */
  until?: string
  /** Labels its line in place of the hive's name, where a hive gets several. */
  heading?: string
  /** All that is to be said of it, with its date. */
  text: string
  citations: Citation[]
  value?: number
  /** The value alone, where the measure's `amount` cannot word it. */
  figure?: string
  /** False for a recorded no, and null for not checked. */
  holds?: boolean | null
  kinds?: string[]
  /** Where it stands against a limit of the app's own. */
  side?: 'above' | 'below'
  /** It says nothing about a trend, as a drop under treatment does not. */
  isSkewed?: boolean
  portion?: Portion
  syrupLitres?: number
  /** A move also counts at the apiary that it left. */
  fromApiaryId?: string | null
}

/** With no `value`, the way that it went cannot be told. */
export type Change = Pick<Entry, 'text' | 'citations' | 'value'>

interface Common {
  source: Source
  /** Whether only the phone has what it needs, or has more of it than a summary. */
  onPhone?: 'only' | 'better'
  looksAhead?: boolean
  hasKinds?: boolean
}

export interface HiveMeasure extends Common {
  shape: Shape
  /** Newest first. */
  entries(hive: Colony, facts: Facts, asked: Details): Entry[]
  amount?(value: number, facts: Facts): string
  /** Words a sum that says more than its amount. */
  sum?(entries: Entry[], facts: Facts): string
  /** Stands in for the difference between two entries. */
  change?(hive: Colony, facts: Facts, asked: Details): Change | null
  remarks?(facts: Facts): string[]
  unit?: 'weight' | 'temperature'
  /** It counts things, so hives can be without any, and add up. */
  addsUp?: boolean
  /** Its entries have a `side`. */
  hasLimit?: boolean
  /** Its limit is to be reached, so asking who has reached it also names those who have not. */
  isTarget?: boolean
  /** Its kinds have figures that do not compare, and this one is meant unless another is named. */
  usualKind?: string
  /** Colonies that have died or gone count too. */
  countsGone?: boolean
  /** Asked of an apiary, it takes in the hives that have left. */
  isOfPlaces?: boolean
  /** For how many days a hive must have gone without it, when the question gives no period. */
  usualDays?(facts: Facts): number
  /** A colony that came within the period has not gone without it. */
  sparesNew?: boolean
}

/** One that is not taken hive by hive. */
export interface Listing extends Common {
  shape: 'listing'
  find(facts: Facts, asked: Details): Finding
}

export type Measure = HiveMeasure | Listing
