import { z } from 'zod'
import { followMarks } from '../varroa/followMarks'
import { mitesPerDay, severityOf } from '../varroa/severity'
import type { Description } from './description'
import { instant, LIMITS, link, list, madeBy, optional, photo, photos } from './fields'
import { SEVERITIES } from './severities'

export const MAX_DROP_DAYS = 14
export const MAX_MITE_POINTS = 5000
const MAX_MITES = 100_000

const fraction = z.number().min(0).max(1)
const mites = z.int().min(0).max(MAX_MITES)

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
  /** How many marks there were when the total was given. Release 1.0 does not say. */
  marksInTotal: optional(mites),
  days: z.int().min(1).max(MAX_DROP_DAYS),
  perDay: z.number().min(0).max(MAX_MITES),
  severity: z.enum(SEVERITIES),
  ...madeBy,
})

type Count = z.output<typeof varroaCountFields>

/** A total follows the marks that another phone made or removed meanwhile. */
function withNewMarks(count: Count): Partial<Count> {
  const { points, finalCount, marksInTotal, removedPhotoKeys } = count
  if (marksInTotal === null || points.length === marksInTotal) return {}
  // Marks that went with a saved photo were mites all the same.
  if (points.length < marksInTotal && removedPhotoKeys.length > 0) return {}
  // A total from before there were any marks was counted by eye, and they show the same mites.
  const total =
    marksInTotal === 0
      ? Math.max(finalCount, points.length)
      : followMarks(finalCount, marksInTotal, points.length)
  return { finalCount: Math.min(total, MAX_MITES), marksInTotal: points.length }
}

export const varroaCountDescription = {
  schema: varroaCountFields,
  parents: { hiveId: 'hive' },
  dateField: 'at',
  mergeGroups: [
    ['photoKey', 'morePhotoKeys', 'points', 'detectedCount'],
    ['finalCount', 'marksInTotal'],
    ['perDay', 'severity'],
  ],
  workedOut(count, thresholds) {
    const followed = withNewMarks(count)
    const perDay = mitesPerDay(followed.finalCount ?? count.finalCount, count.days)
    // A count keeps its severity until its rate changes, even if the thresholds have.
    if (perDay === count.perDay) return followed
    return { ...followed, perDay, severity: severityOf(perDay, thresholds) }
  },
  keptFromAssistant: ['points'],
} satisfies Description<typeof varroaCountFields>
