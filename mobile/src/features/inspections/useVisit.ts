import { dayOf } from '@broodbook/domain/dates'
import type { Fields } from '@broodbook/domain/records'
import {
  endQueen,
  flagHive,
  joinAct,
  startPlan,
  type ActWriter,
  type PlacedHive,
} from '@/core/data'
import { useWork } from '@/core/events'
import type { EditorOptions } from '@/core/forms'
import { useStepWording } from '@/core/raising'
import { worksOfVisit } from './alsoDone'
import { inspectionSchema, type InspectionValues } from './inspectionValues'

type Options = EditorOptions<InspectionValues, InspectionValues, void>

/** Saves an inspection as one act with the flag and the work of the same visit. */
export function useVisit(
  hive: PlacedHive,
  writeInspection: (act: ActWriter, fields: Fields<'inspection'>) => Promise<void>,
): Required<Pick<Options, 'schema' | 'confirm' | 'write'>> {
  const work = useWork()
  const wording = useStepWording()
  return {
    schema: inspectionSchema,
    confirm: (values) => work.confirm([{ ...hive, supers: values.supers }], worksOfVisit(values)),
    async write(writer, values) {
      const { flag, alsoDone, plan, ...fields } = values
      const act = joinAct(writer, fields.actId ?? writer.newId())
      // An inspection with no act gets one once work is added to it.
      await writeInspection(act, alsoDone.length > 0 ? { ...fields, actId: act.actId } : fields)
      await work.write(act, [hive], worksOfVisit(values))
      if (flag) await flagHive(act, hive.id, flag)
      if (plan.leftWith === null) return
      await endQueen(act, hive.id, { endedOn: dayOf(fields.at), endReason: 'swarmed' }, 'at')
      await startPlan(act, { ...plan, hiveId: hive.id, at: fields.at }, wording)
    },
  }
}
