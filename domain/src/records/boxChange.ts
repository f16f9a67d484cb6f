import { z } from 'zod'
import type { Description } from './description'
import { instant, link, madeBy, note, optional } from './fields'

export const MAX_BROOD_BOXES = 6
export const MAX_SUPERS = 12

/** What the hive stood on when the keeper left it. An empty count means "as before". */
export const boxes = {
  broodBoxes: optional(z.int().min(1).max(MAX_BROOD_BOXES)),
  supers: optional(z.int().min(0).max(MAX_SUPERS)),
}

/** Boxes that were put on, taken off or counted, with no inspection. */
export const boxChangeFields = z.object({
  hiveId: link,
  at: instant,
  /** Negative for supers taken off. It adds to whatever the earlier records come to. */
  supersAdded: optional(z.int().min(-MAX_SUPERS).max(MAX_SUPERS)),
  ...boxes,
  note,
  ...madeBy,
})

export const boxChangeDescription = {
  schema: boxChangeFields,
  parents: { hiveId: 'hive' },
  dateField: 'at',
  mergeGroups: [['supersAdded', 'supers']],
  keptFromAssistant: [],
} satisfies Description<typeof boxChangeFields>
