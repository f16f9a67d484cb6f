import { z } from 'zod'
import { mitesPerDay, severityOf } from '../varroa/severity'
import type { Description } from './description'
import { instant, LIMITS, link, list, madeBy, optional, photo, photos } from './fields'
import { SEVERITIES } from './severities'

export const MAX_DROP_DAYS = 14
export const MAX_MITE_POINTS = 5000

const fraction = z.number().min(0).max(1)
const mites = z.int().min(0).max(100_000)

const mitePoint = z.object({
  x: fraction,
  y: fraction,
  /** Which of the count's photos the point is on. Left out, it is on the first. */
  photo: z.int().min(0).lt(LIMITS.mergedPhotos).optional(),
})

export type MitePoint = z.output<typeof mitePoint>

export const varroaCountFields = z.object({
  hiveId: link,
  at: instant,
  photoKey: optional(photo),
  morePhotoKeys: list(photo, LIMITS.mergedPhotos - 1),
  removedPhotoKeys: photos.removedPhotoKeys,
  points: list(mitePoint, MAX_MITE_POINTS),
  detectedCount: optional(mites),
  finalCount: mites,
  days: z.int().min(1).max(MAX_DROP_DAYS),
  perDay: z.number().min(0).max(100_000),
  severity: z.enum(SEVERITIES),
  ...madeBy,
})

export const varroaCountDescription = {
  schema: varroaCountFields,
  parents: { hiveId: 'hive' },
  dateField: 'at',
  mergeGroups: [
    ['photoKey', 'morePhotoKeys', 'points', 'detectedCount'],
    ['perDay', 'severity'],
  ],
  workedOut(count, thresholds) {
    const perDay = mitesPerDay(count.finalCount, count.days)
    // A count keeps its severity until its rate changes, even if the thresholds have.
    return perDay === count.perDay ? {} : { perDay, severity: severityOf(perDay, thresholds) }
  },
  keptFromAssistant: ['points'],
} satisfies Description<typeof varroaCountFields>
