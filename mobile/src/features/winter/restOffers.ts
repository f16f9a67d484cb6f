import { LIVING_STATUSES } from '@broodbook/domain/hives'
import { hemisphereAt } from '@broodbook/domain/season'
import { readyToRest, usualEndOfRest } from '@broodbook/domain/winter'
import { inArray } from 'drizzle-orm'
import { z } from 'zod'
import { readApiaries } from '@/core/data'
import { hives, readLocal, writeLocal, type Db, type Writer } from '@/core/journal'

/** Holds the usual end of the winter whose offer was answered on this phone. */
const ANSWERED = 'winterRestOffer'

export interface Offer {
  apiaryIds: string[]
  usualEnd: string
}

export async function readOffer(db: Db, today: string): Promise<Offer | null> {
  const all = await readApiaries(db)
  const stocked = await db
    .selectDistinct({ id: hives.apiaryId })
    .from(hives)
    .where(inArray(hives.status, LIVING_STATUSES))
  const ready = readyToRest(all, today).filter(({ id }) => stocked.some((one) => one.id === id))
  if (!ready[0]) return null
  // It is never winter in both hemispheres.
  const usualEnd = usualEndOfRest(today, hemisphereAt(ready[0], all))
  const isAnswered = (await readLocal(db, ANSWERED, z.string())) === usualEnd
  return isAnswered ? null : { apiaryIds: ready.map(({ id }) => id), usualEnd }
}

export function closeOffer({ db }: Writer, { usualEnd }: Offer): Promise<void> {
  return writeLocal(db, ANSWERED, usualEnd)
}

export async function startRest(
  writer: Writer,
  offer: Offer,
  winterRestUntil: string,
): Promise<void> {
  for (const id of offer.apiaryIds)
    await writer.update('apiary', id, { winterRest: true, winterRestUntil })
  await closeOffer(writer, offer)
}
