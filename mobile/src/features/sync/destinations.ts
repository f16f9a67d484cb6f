import type { RecordType } from '@broodbook/domain/records'
import { readApiaries, readHiveSummaries } from '@/core/data'
import type { Db } from '@/core/journal'
import type { Target } from '@/core/tasks'

/** The apiaries, the hives, or each hive's current queen under the name of her hive. */
export async function readDestinations(db: Db, type: RecordType): Promise<Target[]> {
  if (type === 'apiary') {
    const apiaries = await readApiaries(db)
    return apiaries.map(({ id, name }) => ({ id, hiveName: null, apiaryName: name }))
  }
  return (await readHiveSummaries(db)).flatMap((hive) => {
    const id = type === 'queen' ? hive.queen?.id : hive.id
    return id ? { id, hiveName: hive.name, apiaryName: hive.apiaryName } : []
  })
}
