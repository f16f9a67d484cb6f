import { z } from 'zod'
import { instant, name, note, optional } from './fields'

export const latitude = z.number().min(-90).max(90)
export const longitude = z.number().min(-180).max(180)

export const apiaryFields = z.object({
  name,
  lat: optional(latitude),
  lon: optional(longitude),
  notes: note,
  createdAt: instant,
  winterRest: optional(z.boolean()),
})
