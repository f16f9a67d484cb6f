import { z } from 'zod'
import type { Description } from './description'
import { instant, link, madeBy, note, photos } from './fields'

export const apiaryNoteFields = z.object({
  apiaryId: link,
  at: instant,
  note,
  ...photos,
  ...madeBy,
})

export const apiaryNoteDescription = {
  schema: apiaryNoteFields,
  parents: { apiaryId: 'apiary' },
  dateField: 'at',
  mergeGroups: [],
  // Like an apiary's own notes, it may say how to find the place.
  keptFromAssistant: ['note'],
} satisfies Description<typeof apiaryNoteFields>
