import { parentOf, type AnyFields } from '@broodbook/domain/records'
import { lostTexts, readPlaceNames, readVersion, type Db, type LostText } from '@/core/journal'

export interface ListedText extends LostText {
  /** Its record as it is now, or null once that is deleted. */
  record: AnyFields | null
  place: string | null
}

export async function readListedTexts(db: Db): Promise<ListedText[]> {
  async function withRecord(lost: LostText): Promise<ListedText> {
    const record = (await readVersion(db, lost))?.fields ?? null
    const parent = record && parentOf(lost.type, record)
    const place = parent && (await readPlaceNames(db, [parent.id])).get(parent.id)
    return { ...lost, record, place: place ?? null }
  }
  return Promise.all((await db.select().from(lostTexts).orderBy(lostTexts.seq)).map(withRecord))
}
