import { hiveFields, type Hive } from '@broodbook/domain/records'
import { findRecord, type Writer } from '@/core/journal'

export type HiveFlag = Pick<Hive, 'flag' | 'flagNote'>

export const flagSchema = hiveFields.pick({ flag: true, flagNote: true })

/** A hive that another phone has deleted is passed over, so that the rest of the save is kept. */
export async function flagHive(writer: Writer, hiveId: string, flag: HiveFlag): Promise<void> {
  if (await findRecord(writer.db, 'hive', hiveId)) await writer.update('hive', hiveId, flag)
}
