import {
  MAX_MITE_POINTS,
  varroaCountFields,
  type Fields,
  type VarroaCount,
} from '@broodbook/domain/records'
import {
  boardPhotosOf,
  countMarks,
  isSettled,
  mitesPerDay,
  photoFieldsOf,
  severityOf,
  withTypedTotal,
  type BoardPhoto,
  type Tally,
  type Thresholds,
} from '@broodbook/domain/varroa'
import { z } from 'zod'

export interface CountValues extends Tally {
  hiveId: string
  at: string
  days: number | null
  /** The total is the detector's, and the keeper has not yet looked it over. */
  isProposal: boolean
  setRedFlag: boolean
  addTask: boolean
}

export const countSchema = varroaCountFields
  .pick({ hiveId: true, at: true, days: true, finalCount: true })
  .extend({
    photos: z
      .custom<BoardPhoto[]>()
      .refine((photos) => countMarks(photos) <= MAX_MITE_POINTS, 'too_many_marks'),
    setRedFlag: z.boolean(),
    addTask: z.boolean(),
  })
  .refine(({ photos }) => isSettled(photos), { path: ['finalCount'], error: 'unsettled' })

export type ValidCount = z.output<typeof countSchema>

export function countValues(hiveId: string, count?: VarroaCount): CountValues {
  return {
    hiveId,
    at: count?.at ?? new Date().toISOString(),
    days: count?.days ?? null,
    ...withTypedTotal(count ? boardPhotosOf(count) : [], count?.finalCount ?? null),
    isProposal: false,
    setRedFlag: false,
    addTask: false,
  }
}

export type Rate = Pick<VarroaCount, 'perDay' | 'severity'>

/** A saved count keeps its severity until its figures change, even if the thresholds have. */
export function rateOf(
  { finalCount, days }: Pick<VarroaCount, 'finalCount' | 'days'>,
  thresholds: Thresholds,
  opened?: VarroaCount,
): Rate {
  if (opened?.finalCount === finalCount && opened.days === days) {
    return { perDay: opened.perDay, severity: opened.severity }
  }
  const perDay = mitesPerDay(finalCount, days)
  return { perDay, severity: severityOf(perDay, thresholds) }
}

export function countFields(
  valid: ValidCount,
  thresholds: Thresholds,
  opened?: VarroaCount,
): Omit<Fields<'varroaCount'>, 'actId' | 'importId' | 'removedPhotoKeys'> {
  const { hiveId, at, days, finalCount, photos } = valid
  const detectedCount = photos.reduce(
    (sum, { detected }) => (detected === undefined ? sum : (sum ?? 0) + detected),
    opened?.detectedCount ?? null,
  )
  const marks = countMarks(photos)
  // An untouched total must not be sent again, where it could undo another phone's correction.
  const isUntouched = opened?.finalCount === finalCount && opened.points.length === marks
  return {
    hiveId,
    at,
    days,
    finalCount,
    marksInTotal: isUntouched ? opened.marksInTotal : marks,
    detectedCount,
    ...photoFieldsOf(photos),
    ...rateOf(valid, thresholds, opened),
  }
}
