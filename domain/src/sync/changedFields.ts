import { omit } from 'es-toolkit/object/omit'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { DEFAULT_PREFERENCES } from '../accounts'
import { descriptionOf, type AnyFields, type RecordType } from '../records'
import { changedPhotos } from './photos'

export function withTheirGroups(type: RecordType, names: string[]): string[] {
  const { mergeGroups } = descriptionOf(type)
  return names.flatMap((name) => mergeGroups.find((group) => group.includes(name)) ?? [name])
}

/** What an edit has to send to turn `before` into `wanted`. Empty when nothing differs. */
export function changedFields(type: RecordType, before: AnyFields, wanted: AnyFields): AnyFields {
  const description = descriptionOf(type)
  const valueOf = (name: string): unknown =>
    wanted[name] === undefined ? before[name] : wanted[name]

  const differing = Object.keys(before).filter((name) => !isEqual(valueOf(name), before[name]))
  const names = withTheirGroups(type, differing)
  const changed = Object.fromEntries(names.map((name) => [name, valueOf(name)]))
  // Sent along, a value that only follows from others could undo one that another phone typed.
  const workedOut = description.workedOut?.({ ...before, ...changed }, DEFAULT_PREFERENCES) ?? {}
  return { ...omit(changed, Object.keys(workedOut)), ...changedPhotos(before, changed) }
}
