import { difference } from 'es-toolkit/array/difference'
import { union } from 'es-toolkit/array/union'
import { omit } from 'es-toolkit/object/omit'
import {
  descriptionOf,
  type AnyFields,
  type Fields,
  type RecordOf,
  type RecordType,
} from '../records'
import { changedFields, type PhotoLists } from '../sync'
import { hiveIdOf, membersOf, type Act, type Member } from './act'

/** The same entry in the act's other hives. */
export function twinsOf<T extends RecordType>(
  act: Act | null,
  type: T,
  record: AnyFields,
): RecordOf<T>[] {
  const all: RecordOf<T>[] = act?.made[type] ?? []
  return all.filter(
    ({ hiveId, kind }: AnyFields) => hiveId && hiveId !== record.hiveId && kind === record.kind,
  )
}

/** What an edit of one entry changes in its twin. The twin keeps its hive, and a note of its own. */
export function editForTwin<T extends RecordType>(
  type: T,
  opened: AnyFields,
  form: AnyFields,
  twin: AnyFields & PhotoLists,
): Partial<Fields<T>> {
  const own = [
    ...Object.keys(descriptionOf(type).parents),
    ...(twin.note && twin.note !== opened.note ? ['note'] : []),
  ]
  const changed: AnyFields & PhotoLists = omit(changedFields(type, opened, form), own)
  const { photoKeys: added, removedPhotoKeys: removed = [], ...fields } = changed
  const photos = added && { photoKeys: difference(union(twin.photoKeys ?? [], added), removed) }
  return { ...fields, ...photos } as Partial<Fields<T>>
}

/** The other entries that an act made in a record's hive, as at a visit. A plan only follows from one. */
export function companionsOf(act: Act, record: { id: string; hiveId: string }): Member[] {
  return membersOf(act.made).filter(
    (member) =>
      member.type !== 'queenPlan' &&
      'at' in member.record &&
      member.record.id !== record.id &&
      hiveIdOf(member) === record.hiveId,
  )
}
