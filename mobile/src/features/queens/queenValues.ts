import { yearOf } from '@broodbook/domain/dates'
import { markColorOf } from '@broodbook/domain/queens'
import {
  END_REASONS,
  field,
  NOT_ENDED,
  queenFields,
  type Fields,
  type MarkColor,
} from '@broodbook/domain/records'
import { z } from 'zod'

export const endingSchema = z.object({ endedOn: field.day, endReason: z.enum(END_REASONS) })

const previousSchema = endingSchema.extend({ endedOn: field.day.nullable() })

/** How the queen who is replaced ends. Her day is null until the keeper picks one. */
export type Previous = z.output<typeof previousSchema>

/** She has gone by the day on which the new queen comes. */
export function previousEndsOn({ endedOn }: Previous, arrivalOn: string): string {
  return endedOn !== null && endedOn < arrivalOn ? endedOn : arrivalOn
}

export interface QueenValues extends Omit<Fields<'queen'>, 'year' | 'markColor'> {
  year: number | null
  /** Null follows the year. */
  markColor: MarkColor | null
  previous: Previous | null
}

export const queenSchema = queenFields
  .extend({
    markColor: queenFields.shape.markColor.nullable(),
    previous: previousSchema.nullable(),
  })
  .refine(({ startedOn, endedOn }) => endedOn === null || startedOn <= endedOn, {
    path: ['endedOn'],
    message: 'before_arrival',
  })
  .transform((queen) => ({ ...queen, markColor: queen.markColor ?? markColorOf(queen.year) }))

export function newQueen(hiveId: string, today: string, isReplacing: boolean): QueenValues {
  return {
    hiveId,
    year: yearOf(today),
    origin: 'purchased',
    markColor: null,
    markNumber: null,
    breeder: null,
    breedingLine: null,
    motherName: null,
    motherId: null,
    clipped: null,
    startedOn: today,
    ...NOT_ENDED,
    restockActId: null,
    actId: null,
    importId: null,
    photoKeys: [],
    removedPhotoKeys: [],
    previous: isReplacing ? { endedOn: null, endReason: 'replaced' } : null,
  }
}

/** Null while the year is only half typed. */
export function suggestedColor(year: number | null): MarkColor | null {
  const parsed = queenFields.shape.year.safeParse(year)
  return parsed.success ? markColorOf(parsed.data) : null
}

/** She cannot have hatched after she came, so an earlier arrival takes her year along. */
export function arrivingOn({ year }: QueenValues, startedOn: string): Partial<QueenValues> {
  return { startedOn, year: year && Math.min(year, yearOf(startedOn)) }
}
