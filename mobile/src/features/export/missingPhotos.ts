import type { WholeJournal } from '@broodbook/domain/archive'
import { photoKeysOf, type RecordRef } from '@broodbook/domain/records'

export interface MissingPhotos extends RecordRef {
  hiveName: string
  when: string
  count: number
}

/** The records that have photos which are not among `present`. */
export function missingPhotos(journal: WholeJournal, present: Set<string>): MissingPhotos[] {
  const hiveNames = new Map(journal.hive.map(({ id, name }) => [id, name]))
  return (['queen', 'inspection', 'event', 'varroaCount'] as const).flatMap((type) =>
    journal[type].flatMap((record) => {
      const count = photoKeysOf(record).filter((key) => !present.has(key)).length
      if (count === 0) return []
      const when = 'at' in record ? record.at : record.startedOn
      return { type, id: record.id, hiveName: hiveNames.get(record.hiveId) ?? '', when, count }
    }),
  )
}
