import { dayOf } from '@broodbook/domain/dates'
import { kgOfVolume } from '@broodbook/domain/feeding'
import { eventFields, field, type Fields } from '@broodbook/domain/records'
import { lastDayOf, withdrawalEndToStore } from '@broodbook/domain/treatments'
import { omit } from 'es-toolkit/object/omit'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { z } from 'zod'

export const WORK_KINDS = ['feeding', 'treatment', 'harvest'] as const

export type WorkKind = (typeof WORK_KINDS)[number]

export function isWorkKind(kind: string | undefined): kind is WorkKind {
  return WORK_KINDS.some((one) => one === kind)
}

export const workFields = eventFields.omit({ hiveId: true }).extend({
  kind: z.enum(WORK_KINDS),
  takeOutTask: z.boolean().default(false),
  recountTask: z.boolean().default(false),
  /** A new treatment that is the first pass of a series. */
  startsSeries: z.boolean().default(false),
})

/** A feeding, treatment or harvest as a form holds it, for any number of hives. */
export type Work = z.output<typeof workFields>

function problemsOf(work: Work): Partial<Record<keyof Work, string | false>> {
  if (work.kind === 'harvest') return { honeyKg: work.honeyKg === null && 'required' }
  if (work.kind === 'feeding') {
    if (work.volumeUnit === null) return { amountKg: work.amountKg === null && 'required' }
    if (work.volume === null) return { volume: 'required' }
    return { volume: !field.kilograms.safeParse(kgOfVolume(work)).success && 'too_big' }
  }
  const typedEnd = work.withdrawalDays === null ? work.withdrawalEndsOn : null
  return {
    product: !work.product?.trim() && 'required',
    passEveryDays: work.startsSeries && work.passEveryDays === null && 'required',
    passes: work.startsSeries && work.passes === null && 'required',
    lastDayOn: lastDayOf(work) < dayOf(work.at) && 'before_first_day',
    withdrawalEndsOn: typedEnd !== null && typedEnd < lastDayOf(work) && 'before_last_day',
  }
}

export const workSchema = workFields.superRefine((work, context) => {
  for (const [name, message] of Object.entries(problemsOf(work))) {
    if (message) context.addIssue({ code: 'custom', path: [name], message })
  }
})

export function emptyWork(kind: WorkKind): Work {
  return workFields.parse({ kind, at: new Date().toISOString() })
}

export function isBlank(work: Work): boolean {
  return isEqual(work, { ...emptyWork(work.kind), at: work.at })
}

export function workOf(event: Fields<'event'>): Work {
  return workFields.parse(event)
}

export function eventFieldsOf(work: Work): Omit<Fields<'event'>, 'hiveId'> {
  const fields = omit(work, ['takeOutTask', 'recountTask', 'startsSeries'])
  const { feedType, product, amountKg } = fields
  return {
    ...fields,
    product: product?.trim() || null,
    feedType: feedType?.trim() || null,
    amountKg: kgOfVolume(fields) ?? amountKg,
    withdrawalEndsOn: withdrawalEndToStore(fields),
  }
}
