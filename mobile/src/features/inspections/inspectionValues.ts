import { inspectionFields, type Fields } from '@broodbook/domain/records'
import { flagSchema, type HiveFlag } from '@/core/hives'
import { photoKeysSchema } from '@/core/photos'

export interface InspectionValues extends Fields<'inspection'> {
  /** Null leaves the hive's flag as it is. */
  flag: HiveFlag | null
}

export const inspectionSchema = inspectionFields.extend({
  photoKeys: photoKeysSchema,
  flag: flagSchema.nullable(),
})

export function emptyInspection(hiveId: string): InspectionValues {
  return { ...inspectionFields.parse({ hiveId, at: new Date().toISOString() }), flag: null }
}

export function draftKey(hiveId: string): string {
  return `draft inspection ${hiveId}`
}
