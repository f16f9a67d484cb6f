import { isRecordType, type AnyFields, type RecordRef } from '@broodbook/domain/records'
import { countRecentTreatments } from '@/core/data'
import { readVersion, type Db, type Failure } from '@/core/journal'

const MOST_NAMED = 5

export type NamedRecord = RecordRef & { fields: AnyFields }

/** What a refused delete would take, if the keeper insists. */
export interface AtStake {
  /** The first of the records that another phone added or changed. */
  unseen: NamedRecord[]
  moreUnseen: number
  /** The treatments that the law may ask the keeper to hold. */
  treatments: number
}

export async function readAtStake(db: Db, { type, id, refusal }: Failure): Promise<AtStake> {
  const all = (refusal.unseen ?? []).flatMap((one) =>
    isRecordType(one.type) ? { type: one.type, id: one.id } : [],
  )
  const unseen: NamedRecord[] = []
  for (const ref of all.slice(0, MOST_NAMED)) {
    const version = await readVersion(db, ref)
    if (version) unseen.push({ ...ref, fields: version.fields })
  }
  return {
    unseen,
    moreUnseen: all.slice(MOST_NAMED).length,
    treatments: type === 'hive' ? await countRecentTreatments(db, id) : 0,
  }
}
