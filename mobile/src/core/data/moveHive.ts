import type { Hive, NewFields } from '@broodbook/domain/records'
import { findRecord, InvalidFields, type Writer } from '@/core/journal'
import { isNameTaken } from './hives'

/**
 * Moves a hive, under the name that it is to have there. The event holds both apiaries' names,
 * since the medicine register must say where a hive stood even after an apiary is deleted.
 */
export async function moveHive(
  writer: Writer,
  hive: Pick<Hive, 'id' | 'apiaryId'>,
  { apiaryId, name }: Pick<Hive, 'apiaryId' | 'name'>,
  details: Partial<Pick<NewFields<'event'>, 'at' | 'note' | 'photoKeys'>> = {},
): Promise<void> {
  const from = await findRecord(writer.db, 'apiary', hive.apiaryId)
  const to = await findRecord(writer.db, 'apiary', apiaryId)
  if (!to) throw new InvalidFields({ apiaryId: 'invalid' })
  if (await isNameTaken(writer.db, { id: hive.id, apiaryId, name })) {
    throw new InvalidFields({ name: 'name_taken' })
  }
  await writer.update('hive', hive.id, { apiaryId, name })
  await writer.create('event', {
    at: new Date().toISOString(),
    ...details,
    hiveId: hive.id,
    kind: 'colonyChange',
    change: 'moved',
    fromApiaryId: hive.apiaryId,
    fromApiaryName: from?.name,
    toApiaryId: to.id,
    toApiaryName: to.name,
  })
}
