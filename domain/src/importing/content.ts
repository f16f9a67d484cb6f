import type { AnyFields } from '../records'
import { meaningOf } from '../spreadsheet'

/** Empty for an empty field. Ids that keepers hold are made from this text, so it never changes. */
export function comparable(name: string, value: unknown): string {
  if (typeof value === 'number') return value.toPrecision(10)
  const text = String(value ?? '').trim()
  if (text === '') return text
  if (name === 'feedType') return meaningOf(name, text) ?? text.normalize()
  return text.normalize().replace(/\r\n?/g, '\n')
}

/** The same text for a row and for a record that agree in these fields. */
export function contentOf(names: readonly string[], fields: AnyFields): string {
  return names.map((name) => comparable(name, fields[name])).join('\t')
}
