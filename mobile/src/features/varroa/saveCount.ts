import { isLiving } from '@broodbook/domain/hives'
import type { VarroaCount } from '@broodbook/domain/records'
import type { Thresholds } from '@broodbook/domain/varroa'
import { addDays } from 'date-fns/addDays'
import { flagHive } from '@/core/data'
import { findRecord, type Writer } from '@/core/journal'
import { countFields, type ValidCount } from './countValues'

interface Context {
  opened?: VarroaCount
  thresholds: Thresholds
  flagNote: string
  taskTitle: string
}

export async function saveCount(
  writer: Writer,
  valid: ValidCount,
  context: Context,
): Promise<void> {
  const { opened, thresholds, flagNote, taskTitle } = context
  const fields = countFields(valid, thresholds, opened)
  if (opened) await writer.edit('varroaCount', opened, fields)
  else await writer.create('varroaCount', fields)

  // The switches keep their values while they are hidden.
  const hive = await findRecord(writer.db, 'hive', valid.hiveId)
  if (fields.severity !== 'high' || !hive || !isLiving(hive.status)) return
  if (valid.setRedFlag) await flagHive(writer, valid.hiveId, { flag: 'red', flagNote })
  if (valid.addTask) {
    const dueAt = addDays(new Date(), 1).toISOString()
    await writer.create('task', { hiveId: valid.hiveId, title: taskTitle, dueAt })
  }
}
