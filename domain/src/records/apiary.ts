import { z } from 'zod'
import type { Description } from './description'
import { day, instant, kilograms, madeBy, name, note, optional } from './fields'

export const latitude = z.number().min(-90).max(90)
export const longitude = z.number().min(-180).max(180)

export const apiaryFields = z.object({
  name,
  lat: optional(latitude),
  lon: optional(longitude),
  notes: note,
  createdAt: instant,
  /** It keeps the apiary off the list only while no colony lives there. */
  putAway: optional(z.boolean()),
  winterRest: optional(z.boolean()),
  /** The last day of its winter rest. It stays once the rest is over. */
  winterRestUntil: optional(day),
  winterTargetKg: optional(kilograms),
  ...madeBy,
})

export const apiaryDescription = {
  schema: apiaryFields,
  parents: {},
  dateField: 'createdAt',
  mergeGroups: [
    ['lat', 'lon'],
    ['winterRest', 'winterRestUntil'],
  ],
  // An apiary's notes often say how to find it.
  keptFromAssistant: ['lat', 'lon', 'notes'],
  inconsistencies({ lat, lon }) {
    if ((lat === null) === (lon === null)) return null
    return { [lat === null ? 'lat' : 'lon']: 'required' }
  },
} satisfies Description<typeof apiaryFields>
