import { parentOf, RECORD_TYPES, type AnyFields, type RecordType } from '@broodbook/domain/records'
import { eq, inArray, like } from 'drizzle-orm'
import { mapValues } from 'es-toolkit/object/mapValues'
import type { Db } from './db'
import { writeLocal } from './localValues'
import type { NamedPlace } from './places'
import { formerPlaces, localValues } from './tables'

/**
 * Where a form keeps its draft. `id` is the record being edited, or else the parent of the new
 * one. `form` tells apart the forms of one type.
 */
export function draftKeyOf(type: RecordType, id: string, form?: string): string {
  // Phones hold drafts under this word since release 1.0.
  const word = type === 'varroaCount' ? 'count' : type
  return form ? `draft ${word} ${id} ${form}` : `draft ${word} ${id}`
}

interface Draft {
  key: string
  type: RecordType
  id: string
  form?: string
  /** As the form holds them. */
  values: AnyFields
}

/** A draft that no screen leads to, since another phone deleted its hive, apiary or queen. */
export interface StrandedDraft extends Draft {
  place: NamedPlace
}

async function readDrafts(db: Db): Promise<Draft[]> {
  const rows = await db.select().from(localValues).where(like(localValues.key, 'draft %'))
  return rows.flatMap(({ key, value }) => {
    const [, , id = '', form] = key.split(' ')
    const type = RECORD_TYPES.find((one) => draftKeyOf(one, id, form) === key)
    return type ? { key, type, id, form, values: Object(value) } : []
  })
}

function placeIdsOf({ type, id, values }: Draft): string[] {
  return [id, parentOf(type, values)?.id ?? id]
}

export async function readStrandedDrafts(db: Db): Promise<StrandedDraft[]> {
  const drafts = await readDrafts(db)
  const ids = drafts.flatMap(placeIdsOf)
  const gone = await db.select().from(formerPlaces).where(inArray(formerPlaces.id, ids))
  return drafts.flatMap((draft) => {
    const place = gone.find(({ id }) => placeIdsOf(draft).includes(id))
    return place ? { ...draft, place } : []
  })
}

/** Makes it the draft of a new record under another parent. False if that has such a draft already. */
export async function moveDraft(db: Db, draft: StrandedDraft, parentId: string): Promise<boolean> {
  const key = draftKeyOf(draft.type, parentId, draft.form)
  if (key !== draft.key && (await db.$count(localValues, eq(localValues.key, key))) > 0)
    return false

  const oldIds: unknown[] = placeIdsOf(draft)
  const values = mapValues(draft.values, (value) => (oldIds.includes(value) ? parentId : value))
  await writeLocal(db, draft.key, null)
  await writeLocal(db, key, values)
  return true
}
