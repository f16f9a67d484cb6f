import type { MeasureName, Operation } from '@broodbook/domain/assistant'
import type { Cue } from './cues'

/** One way to ask about a measure. */
export interface Topic {
  measure: MeasureName
  /** The question has each of these, or one of each list. */
  needs: (Cue | Cue[])[]
  /** The other subjects and kinds that it may have. */
  allows?: Cue[]
  unless?: Cue[]
  /** What these words ask for, whatever else is said. */
  operation?: Operation
  /** The words ask for the hives without it, as "can I harvest" does of withdrawal. */
  isOpposite?: boolean
}

export const WANTING: Cue[] = ['need', 'should', 'due', 'pending']
export const COLOURS: Cue[] = ['white', 'yellow', 'red', 'green', 'blue']
export const PRODUCTS: Cue[] = ['treat', 'oxalic', 'formic', 'thymol', 'amitraz', 'brand']
export const FEEDS: Cue[] = ['feed', 'syrup', 'fondant', 'pollenPatty']
export const MITES: Cue[] = ['mites', 'miteWash', 'varroaCount']
export const STORES: Cue[] = ['stores', 'food']
