import { z } from 'zod'
import type { Description } from './description'
import { instant, kilograms, link, madeBy, note } from './fields'

/** A hive was weighed and left shut, so this does not count as an inspection. */
export const weighingFields = z.object({
  hiveId: link,
  at: instant,
  weightKg: kilograms,
  note,
  ...madeBy,
})

export const weighingDescription = {
  schema: weighingFields,
  parents: { hiveId: 'hive' },
  dateField: 'at',
  mergeGroups: [],
  keptFromAssistant: [],
} satisfies Description<typeof weighingFields>
