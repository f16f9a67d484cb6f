import { inspectionFields, type Fields } from '@broodbook/domain/records'
import { flagSchema, type HiveFlag, type Work } from '@/core/data'
import { alsoDoneSchema } from './alsoDone'

export interface InspectionValues extends Fields<'inspection'> {
  /** Null leaves the hive's flag as it is. */
  flag: HiveFlag | null
  alsoDone: Work[]
}

export const inspectionSchema = inspectionFields
  .extend({ flag: flagSchema.nullable() })
  .and(alsoDoneSchema)

export function inspectionValues(fields: Fields<'inspection'>): InspectionValues {
  return { ...fields, flag: null, alsoDone: [] }
}

export function emptyInspection(hiveId: string): InspectionValues {
  return inspectionValues(inspectionFields.parse({ hiveId, at: new Date().toISOString() }))
}
