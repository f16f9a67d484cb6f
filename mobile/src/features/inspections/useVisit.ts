import type { Fields } from '@broodbook/domain/records'
import { flagHive, type PlacedHive } from '@/core/data'
import { useWork } from '@/core/events'
import type { EditorOptions } from '@/core/forms'
import type { Writer } from '@/core/journal'
import { worksOfVisit } from './alsoDone'
import { inspectionSchema, type InspectionValues } from './inspectionValues'

/** Saves an inspection together with the flag and the work of the same visit. */
export function useVisit(
  hive: PlacedHive,
  writeInspection: (writer: Writer, fields: Fields<'inspection'>) => Promise<void>,
): Omit<EditorOptions<InspectionValues, InspectionValues, void>, 'initial'> {
  const work = useWork()
  return {
    schema: inspectionSchema,
    confirm: (values) => work.confirm([hive], worksOfVisit(values)),
    async write(writer, values) {
      const { flag, alsoDone, ...fields } = values
      await writeInspection(writer, fields)
      await work.write(writer, [hive], worksOfVisit(values))
      if (flag) await flagHive(writer, hive.id, flag)
    },
  }
}
