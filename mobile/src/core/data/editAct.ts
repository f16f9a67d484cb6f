import {
  editForTwin,
  hiveIdsOf,
  planRedating,
  twinsOf,
  type Act,
  type DateChange,
} from '@broodbook/domain/acts'
import {
  dateOf,
  descriptionOf,
  type AnyFields,
  type Fields,
  type RecordOf,
  type RecordType,
} from '@broodbook/domain/records'
import { endsBeforeItBegins } from '@broodbook/domain/treatments'
import { findRecord, InvalidFields, type Db, type Writer } from '@/core/journal'
import { findActOf, readAct } from './acts'
import { keepingOrder } from './chronicle'
import { findPlacedHive, type PlacedHive } from './hives'
import { withTakeOuts } from './takeOuts'

/** Of work on many hives: the one whose entry is open, or all of them. */
export type Scope = 'one' | 'all'

type EntryType =
  'inspection' | 'event' | 'boxChange' | 'honeyTake' | 'miteWash' | 'weighing' | 'queenPlan'

/** An entry of a hive's timeline, as its form opens it. */
export interface SavedEntry<T extends EntryType> {
  saved: RecordOf<T>
  hive: PlacedHive
  act: Act | null
}

/** Null when the entry or its hive has been deleted. */
export async function findEntry<T extends EntryType>(
  db: Db,
  type: T,
  id: string,
): Promise<SavedEntry<T> | null> {
  const saved = await findRecord(db, type, id)
  if (!saved) return null
  const hive = await findPlacedHive(db, saved.hiveId)
  return hive && { saved, hive, act: await findActOf(db, saved) }
}

/** Moves all of an act. A date that cannot be is refused beside the form's `dateField`. */
export async function redateAct(
  writer: Writer,
  actId: string,
  change: DateChange,
  dateField: string,
): Promise<void> {
  if (change.from === change.to) return
  const act = await readAct(writer.db, { actId })
  const edits = planRedating(act, change, new Date())
  const passesLastDay = edits.some(
    ({ type, record, fields }) =>
      type === 'event' &&
      record.kind === 'treatment' &&
      endsBeforeItBegins({ ...record, ...fields }),
  )
  if (passesLastDay) throw new InvalidFields({ [dateField]: 'after_last_day' })

  await keepingOrder(writer.db, hiveIdsOf(act), dateField, () =>
    withTakeOuts(writer, async () => {
      for (const { type, record, fields } of edits) await writer.overwrite(type, record.id, fields)
    }),
  )
}

/**
 * `writer.edit` for a record that may belong to an act. A new date moves the act, and other changes
 * reach the same entry in its other hives. One hive that is given a date of its own leaves the act.
 */
export async function editInAct<T extends RecordType>(
  writer: Writer,
  type: T,
  opened: RecordOf<T>,
  form: Partial<Fields<T>>,
  scope: Scope = 'all',
): Promise<void> {
  const current: AnyFields | null = await findRecord(writer.db, type, opened.id)
  if (typeof current?.actId !== 'string') return writer.edit(type, opened, form)

  const { dateField } = descriptionOf(type)
  const date = dateOf(type, { ...opened, ...form })
  const isRedated = date !== dateOf(type, opened)
  const rest = { ...form, [dateField]: undefined, actId: undefined }
  const actId = scope === 'one' && isRedated ? writer.newId() : current.actId
  const twins = scope === 'all' ? twinsOf(await readAct(writer.db, { actId }), type, opened) : []

  await withTakeOuts(writer, async () => {
    await writer.edit(type, opened, { ...rest, actId })
    for (const twin of twins)
      await writer.update(type, twin.id, editForTwin(type, opened, rest, twin))
  })
  if (isRedated)
    await redateAct(writer, actId, { from: dateOf(type, current), to: date }, dateField)
}
