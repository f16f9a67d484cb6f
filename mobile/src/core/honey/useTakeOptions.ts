import { honeyTakeFields } from '@broodbook/domain/records'
import type { z } from 'zod'
import { emptyWork, type WorkedHive } from '@/core/data'
import { useWork } from '@/core/events'
import type { FormOptions } from '@/core/forms'
import { useText } from './useText'

const takeValues = honeyTakeFields.pick({ at: true, supersTaken: true, frames: true, note: true })

const takeSchema = takeValues.refine(({ supersTaken, frames }) => supersTaken || frames, {
  path: ['supersTaken'],
  message: 'nothing_taken',
})

export type TakeValues = z.output<typeof takeValues>

export interface TakeOptions extends FormOptions<TakeValues, TakeValues> {
  /** Asks what a harvest asks, if one of the hives is under treatment or withdrawal. */
  confirm(take: TakeValues, hives: WorkedHive[]): Promise<boolean>
}

/** What the forms for one hive and for many share. */
export function useTakeOptions(saved?: TakeValues): TakeOptions {
  const t = useText()
  const work = useWork()
  return {
    schema: takeSchema,
    initial: takeValues.parse(saved ?? { at: new Date().toISOString() }),
    messages: { nothing_taken: t('take.nothing') },
    confirm: ({ at }, hives) => work.confirm(hives, [{ ...emptyWork('harvest'), at }]),
  }
}
