import { recordSchemas, type AnyFields, type Fields, type RecordType } from '../records'
import { BEFORE_ANY_EDIT, type Version } from './merge'

/** For each choice that has one, the value that claims nothing. */
const NEUTRAL: { [T in RecordType]?: Partial<Fields<T>> } = {
  hive: { type: 'other', flag: 'none' },
  queen: { markColor: 'none', endReason: null },
  inspection: { queenSeen: null, swarmSigns: null },
  event: { kind: 'note', change: null, direction: null },
  task: { repeat: 'none' },
}

/**
 * A record without the choices that only a newer app knows. Null when it cannot be shown
 * truthfully without them, as with an unknown status.
 */
export function understood(type: RecordType, version: Version): Version | null {
  const { data, error } = recordSchemas[type].safeParse(version.fields)
  if (data) return { ...version, fields: data }

  const unknown = error.issues.filter(({ code }) => code === 'invalid_value')
  const neutral: AnyFields = NEUTRAL[type] ?? {}
  const fields = { ...version.fields }
  const fieldTimes = { ...version.fieldTimes }

  for (const [name, value] of Object.entries(fields)) {
    const places = unknown.filter(({ path }) => path[0] === name).map(({ path }) => path[1])
    if (places.length === 0) continue
    fields[name] = Array.isArray(value)
      ? value.filter((_item, place) => !places.includes(place))
      : neutral[name]
    if (fields[name] === undefined) return null
    // If it is ever sent back, it must lose to the real value.
    fieldTimes[name] = BEFORE_ANY_EDIT
  }
  return { ...version, fields, fieldTimes }
}
