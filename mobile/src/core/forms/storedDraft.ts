import { dayOf } from '@broodbook/domain/dates'
import { field } from '@broodbook/domain/records'
import { z } from 'zod'
import { readLocal, writeLocal, type Db } from '@/core/journal'
import { storedFields } from '@/core/storedFields'

export interface StoredDraft<Values> {
  values: Partial<Values>
  draftedOn: string
}

const stamps = storedFields(z.object({ draftedOn: field.day, at: field.instant }))

export async function readDraft<Values>(
  db: Db,
  key: string,
  schema: z.ZodType<Partial<Values>>,
): Promise<StoredDraft<Values> | null> {
  const stored = await readLocal(db, key, z.looseObject({}))
  if (!stored) return null
  // Release 1.0 kept no day, but its forms took their time from the moment they were opened.
  const { at = new Date(), draftedOn = dayOf(at) } = stamps.parse(stored)
  return { values: schema.parse(stored), draftedOn }
}

/** Null removes it. */
export function writeDraft<Values>(
  db: Db,
  key: string,
  draft: StoredDraft<Values> | null,
): Promise<void> {
  return writeLocal(db, key, draft && { ...draft.values, draftedOn: draft.draftedOn })
}
