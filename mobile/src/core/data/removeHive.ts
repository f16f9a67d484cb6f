import { givenTo } from '@broodbook/domain/honey'
import { compact } from 'es-toolkit/array/compact'
import { uniq } from 'es-toolkit/array/uniq'
import type { Writer } from '@/core/journal'
import { readPortions } from './honey'
import { withTakeOuts } from './takeOuts'

/** A deleted hive's honey is still in its lots. They note how much, so that no other hive gets it. */
export async function notePartsInLots(writer: Writer, hiveId: string): Promise<void> {
  const portions = await readPortions(writer.db, { hiveIds: [hiveId] })
  for (const lot of uniq(compact(portions.map((one) => one.lot)))) {
    const inLot = portions.filter(({ lotId }) => lotId === lot.id)
    const others = lot.deletedHives.filter((part) => part.hiveId !== hiveId)
    const deletedHives = [...others, { hiveId, ...givenTo(lot, inLot) }]
    await writer.update('honeyLot', lot.id, { deletedHives })
  }
}

export async function removeHive(writer: Writer, hiveId: string): Promise<void> {
  await notePartsInLots(writer, hiveId)
  await withTakeOuts(writer, () => writer.remove('hive', hiveId))
}
