import { inspectionFields } from '@broodbook/domain/records'
import { z } from 'zod'
import { emptyWork, flagSchema, planChoiceSchema, workFields } from '@/core/data'
import { draftKeyOf, readLocal, type Db } from '@/core/journal'
import { storedFields } from '@/core/storedFields'
import type { InspectionValues } from './inspectionValues'

/** As release 1.0 held a volume. */
const inLitres = z
  .looseObject({ inLitres: z.literal(true) })
  .transform((work) => ({ ...work, volume: work.litres, volumeUnit: 'L' }))

const storedWork = z.preprocess(
  (work) => inLitres.safeParse(work).data ?? work,
  storedFields(workFields),
)

const storedWorks = z
  .array(storedWork.catch({}))
  .transform((works) =>
    works.flatMap((work) => (work.kind ? { ...emptyWork(work.kind), ...work } : [])),
  )

const draftFields = inspectionFields.extend({
  flag: flagSchema.nullable(),
  alsoDone: storedWorks,
  plan: planChoiceSchema,
}) satisfies z.ZodType<InspectionValues>

export const draftSchema = storedFields(draftFields)

export function draftKey(hiveId: string): string {
  return draftKeyOf('inspection', hiveId)
}

export function readDraft(db: Db, hiveId: string): Promise<Partial<InspectionValues> | null> {
  return readLocal(db, draftKey(hiveId), draftSchema)
}
