import { hasDeletedHives, isNumberTaken, type Gathered } from '@broodbook/domain/honey'
import { honeyLotFields, type HoneyLot } from '@broodbook/domain/records'
import { z } from 'zod'
import { findRecord, InvalidFields, type Writer } from '@/core/journal'
import { readLots } from './queries'

export const lotValues = honeyLotFields
  .omit({ actId: true, importId: true })
  .extend({ memberIds: z.array(z.string()) })

export type LotValues = z.output<typeof lotValues>

export const lotSchema = lotValues.refine(
  ({ extractedOn, bestBeforeOn }) => extractedOn <= (bestBeforeOn ?? extractedOn),
  { path: ['bestBeforeOn'], message: 'before_extraction' },
)

/** The form as it was opened. */
export interface OpenedLot {
  lot?: HoneyLot
  offered: Gathered[]
}

/** Writes only the ticks that the keeper changed, and returns the lot's id. */
export async function saveLot(
  writer: Writer,
  { lot, offered }: OpenedLot,
  { memberIds, ...fields }: LotValues,
): Promise<string> {
  const chosen = new Set(memberIds)
  const members = offered.filter(({ id }) => chosen.has(id))
  if (members.length === 0 && !hasDeletedHives(fields, members))
    throw new InvalidFields({ memberIds: 'no_honey' })
  if (members.some(({ day }) => day > fields.extractedOn))
    throw new InvalidFields({ extractedOn: 'before_take' })
  const isRenumbered = fields.lotNumber !== lot?.lotNumber
  if (isRenumbered && isNumberTaken({ ...fields, id: lot?.id ?? '' }, await readLots(writer.db)))
    throw new InvalidFields({ lotNumber: 'number_taken' })

  if (lot) await writer.edit('honeyLot', lot, fields)
  const lotId = lot?.id ?? (await writer.create('honeyLot', fields))
  for (const { type, id } of offered.filter(
    (one) => chosen.has(one.id) !== (one.lotId === lotId),
  )) {
    // A sync may since have deleted it, or put it into another lot.
    const current = await findRecord(writer.db, type, id)
    if (current && chosen.has(id)) await writer.update(type, id, { lotId })
    else if (current?.lotId === lotId) await writer.update(type, id, { lotId: null })
  }
  return lotId
}
