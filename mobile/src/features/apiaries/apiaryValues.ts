import { parseDegrees } from '@broodbook/domain/apiaries'
import { apiaryFields, type Apiary } from '@broodbook/domain/records'
import { z } from 'zod'

/** Coordinates stay text while they are typed. */
export interface ApiaryValues extends Pick<
  Apiary,
  'name' | 'putAway' | 'notes' | 'winterRest' | 'winterRestUntil' | 'winterTargetKg'
> {
  lat: string
  lon: string
}

const degrees = z.string().transform((typed) => (typed.trim() === '' ? null : parseDegrees(typed)))

export const apiarySchema = apiaryFields.omit({ createdAt: true }).extend({
  lat: degrees.pipe(apiaryFields.shape.lat.unwrap()),
  lon: degrees.pipe(apiaryFields.shape.lon.unwrap()),
})

export function apiaryValues(apiary?: Apiary): ApiaryValues {
  return {
    name: apiary?.name ?? '',
    putAway: apiary?.putAway ?? null,
    lat: String(apiary?.lat ?? ''),
    lon: String(apiary?.lon ?? ''),
    notes: apiary?.notes ?? '',
    winterRest: apiary?.winterRest ?? null,
    winterRestUntil: apiary?.winterRestUntil ?? null,
    winterTargetKg: apiary?.winterTargetKg ?? null,
  }
}
