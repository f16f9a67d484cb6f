import { givenTo } from '@broodbook/domain/honey'
import { compact } from 'es-toolkit/array/compact'
import { uniq } from 'es-toolkit/array/uniq'
import type { Writer } from '@/core/journal'
import { readPortions } from './honey'
import { withTakeOuts } from './takeOuts'

/** Its honey is still in its lots, which note how much, so that no other hive is credited with it. */
export async function removeHive(writer: Writer, hiveId: string): Promise<void> {
  const portions = await readPortions(writer.db, { hiveIds: [hiveId] })
  for (const lot of uniq(compact(portions.map((one) => one.lot)))) {
    const inLot = portions.filter(({ lotId }) => lotId === lot.id)
    const others = lot.deletedHives.filter((part) => part.hiveId !== hiveId)
    const deletedHives = [...others, { hiveId, ...givenTo(lot, inLot) }]
    await writer.update('honeyLot', lot.id, { deletedHives })
  }
  await withTakeOuts(writer, () => writer.remove('hive', hiveId))
}
