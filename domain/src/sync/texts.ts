import { memoize } from 'es-toolkit/function/memoize'
import { fieldsOfKind, type AnyFields, type RecordType } from '../records'
import { merge, type Edit, type Version } from './merge'

export const textFields = memoize((type: RecordType): string[] => [
  ...fieldsOfKind(type, 'note'),
  ...fieldsOfKind(type, 'line'),
])

export function textOf(value: unknown): string {
  return typeof value === 'string' ? value.trim() : ''
}

/** Only whole lines count, since "no eggs seen" does not say "eggs seen". */
export function holdsText(value: unknown, text: string): boolean {
  return text === '' || `\n${textOf(value)}\n`.includes(`\n${text}\n`)
}

export interface FieldText {
  field: string
  text: string
}

/**
 * The texts that merging an edit would drop with nobody having chosen to: its own, where it is the
 * earlier write, and any that it overwrites other than those that its keeper had `seen`.
 */
export function textsLostBy(
  type: RecordType,
  current: Version,
  edit: Edit,
  seen: AnyFields,
): FieldText[] {
  const written = textFields(type).filter((field) => field in edit.fields)
  if (written.length === 0) return []

  const merged = merge(current, edit).fields
  return written.flatMap((field) =>
    [textOf(current.fields[field]), textOf(edit.fields[field])]
      .filter((text) => text !== textOf(seen[field]) && !holdsText(merged[field], text))
      .map((text) => ({ field, text })),
  )
}
