import { yearOf } from '@broodbook/domain/dates'
import { markColorOf } from '@broodbook/domain/queens'
import {
  END_REASONS,
  field,
  queenFields,
  type Fields,
  type MarkColor,
} from '@broodbook/domain/records'
import { z } from 'zod'

export const endingSchema = z.object({ endedOn: field.day, endReason: z.enum(END_REASONS) })

export type Ending = z.output<typeof endingSchema>

export interface QueenValues extends Omit<Fields<'queen'>, 'year' | 'markColor'> {
  year: number | null
  /** Null follows the year. */
  markColor: MarkColor | null
  /** How the queen whom she replaces ends. */
  previous: Ending | null
}

export const queenSchema = queenFields
  .extend({
    markColor: queenFields.shape.markColor.nullable(),
    previous: endingSchema.nullable(),
  })
  .refine(({ startedOn, endedOn }) => endedOn === null || startedOn <= endedOn, {
    path: ['endedOn'],
    message: 'before_queen',
  })
  .transform((queen) => ({ ...queen, markColor: queen.markColor ?? markColorOf(queen.year) }))

export function newQueen(hiveId: string, today: string, isReplacing: boolean): QueenValues {
  return {
    hiveId,
    year: yearOf(today),
    origin: 'purchased',
    markColor: null,
    markNumber: null,
    startedOn: today,
    endedOn: null,
    endReason: null,
    movedToHiveId: null,
    endActId: null,
    restockActId: null,
    actId: null,
    importId: null,
    photoKeys: [],
    removedPhotoKeys: [],
    previous: isReplacing ? { endedOn: today, endReason: 'replaced' } : null,
  }
}

/** Null while the year is only half typed. */
export function suggestedColor(year: number | null): MarkColor | null {
  const parsed = queenFields.shape.year.safeParse(year)
  return parsed.success ? markColorOf(parsed.data) : null
}
