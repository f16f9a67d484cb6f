import { hiveFields, type Hive } from '@broodbook/domain/records'
import { findRecord, type Writer } from '@/core/journal'
import type { ActWriter } from './acts'

export type HiveFlag = Pick<Hive, 'flag' | 'flagNote'>

export const flagSchema = hiveFields.pick({ flag: true, flagNote: true })

/**
 * In an act, it keeps the flag that it replaces, for an undo. A hive that another phone has deleted
 * is passed over, so that the rest of the save is kept.
 */
export async function flagHive(
  writer: Writer | ActWriter,
  hiveId: string,
  { flag, flagNote }: HiveFlag,
): Promise<void> {
  const hive = await findRecord(writer.db, 'hive', hiveId)
  if (!hive || (hive.flag === flag && hive.flagNote === flagNote)) return
  const former =
    'actId' in writer
      ? { flagActId: writer.actId, formerFlag: hive.flag, formerFlagNote: hive.flagNote }
      : { flagActId: null, formerFlag: null, formerFlagNote: null }
  await writer.update('hive', hiveId, { flag, flagNote, ...former })
}
