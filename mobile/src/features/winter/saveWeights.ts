import { field, type Hive } from '@broodbook/domain/records'
import { z } from 'zod'
import { startAct } from '@/core/data'
import type { Writer } from '@/core/journal'

const weights = z.record(z.string(), field.kilograms.nullable())

export const yardWeights = z.object({ at: field.instant, byHive: weights, emptyByType: weights })

export type YardWeights = z.output<typeof yardWeights>

/** Saves the list as one act, and returns its id. A hive that is left empty was not weighed. */
export async function weighYard(
  writer: Writer,
  hives: Hive[],
  { at, byHive, emptyByType }: YardWeights,
): Promise<string> {
  const act = startAct(writer)
  for (const hive of hives) {
    const weightKg = byHive[hive.id] ?? null
    if (weightKg === null) continue
    await act.create('weighing', { hiveId: hive.id, at, weightKg })
    const emptyKg = emptyByType[hive.type] ?? null
    if (hive.emptyKg === null && emptyKg !== null)
      await act.edit('hive', hive, { emptyKg, emptyKgActId: act.actId })
  }
  return act.actId
}

/** An empty weight that is set by hand outlasts the undo of the list that first filled it in. */
export function setHiveFigures(
  writer: Writer,
  hive: Hive,
  figures: Pick<Hive, 'emptyKg' | 'frameKg' | 'winterTargetKg'>,
): Promise<void> {
  const emptyKgActId = figures.emptyKg === hive.emptyKg ? hive.emptyKgActId : null
  return writer.edit('hive', hive, { ...figures, emptyKgActId })
}
