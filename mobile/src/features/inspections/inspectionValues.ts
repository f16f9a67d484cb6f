import { inspectionFields, type Fields } from '@broodbook/domain/records'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import {
  flagSchema,
  NO_PLAN,
  planChoiceSchema,
  type HiveFlag,
  type PlanChoice,
  type Work,
} from '@/core/data'
import { alsoDoneSchema } from './alsoDone'

export interface InspectionValues extends Fields<'inspection'> {
  /** Null leaves the hive's flag as it is. */
  flag: HiveFlag | null
  alsoDone: Work[]
  /** For a colony that has swarmed. */
  plan: PlanChoice
}

export const inspectionSchema = inspectionFields
  .extend({ flag: flagSchema.nullable(), plan: planChoiceSchema })
  .and(alsoDoneSchema)

export function inspectionValues(fields: Fields<'inspection'>): InspectionValues {
  return { ...fields, flag: null, alsoDone: [], plan: NO_PLAN }
}

export function emptyInspection(hiveId: string, at: string): InspectionValues {
  return inspectionValues(inspectionFields.parse({ hiveId, at }))
}

export function saysNothing(values: InspectionValues): boolean {
  const blank = emptyInspection(values.hiveId, new Date().toISOString())
  return isEqual({ ...values, at: blank.at, note: values.note.trim() }, blank)
}
