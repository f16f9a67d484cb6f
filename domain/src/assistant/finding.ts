import { dotted, shortened } from '../language'
import type { Citation, RecordType } from '../records'
import type { Colony } from './colonies'
import type { Facts } from './facts'
import type { Period } from './period'

export const BULLET = '• '
const MAX_NAMES = 12
const QUOTE_LENGTH = 160

/** One statement, with the records that it rests on. */
export interface Line {
  label: string
  text: string
  citations: Citation[]
  hiveId?: string | null
}

export interface Finding {
  /** What the lines come to, such as their sum. */
  result?: string
  /** Best first. */
  lines: Line[]
  remarks?: string[]
  /** Its lines are no use apart, as the months of a year are not. */
  isOnePiece?: boolean
}

export function cite(recordType: RecordType, ...records: { id: string }[]): Citation[] {
  return records.map(({ id }) => ({ recordType, recordId: id }))
}

export function lineOf(hive: Colony, { text, citations }: Pick<Line, 'text' | 'citations'>): Line {
  return { label: hive.label, hiveId: hive.id, text, citations }
}

/** A record's date, and then what is to be said of it. */
export function dated(
  { formats }: Facts,
  type: RecordType,
  record: { id: string; at: string },
  ...parts: Parameters<typeof dotted>
): { at: string; text: string; citations: Citation[] } {
  const { at } = record
  return { at, text: dotted(formats.date(at), ...parts), citations: cite(type, record) }
}

/** The beginning of a text, on one line. */
export function excerpt(text: string, length: number): string {
  return shortened(text.replace(/\s+/g, ' ').trim(), length)
}

export function quoted({ t }: Facts, note: string): string {
  return note.trim() && t('quoted', { text: excerpt(note, QUOTE_LENGTH) })
}

export function listed({ t }: Facts, names: string[]): string {
  const some = names.slice(0, MAX_NAMES).join(', ')
  const count = names.length - MAX_NAMES
  return count > 0 ? t('moreNames', { names: some, count }) : some
}

type Gap =
  | 'noRecord'
  | 'notChecked'
  | 'tooFewInspections'
  | 'nothingToCompare'
  | 'emptyScale'
  | 'belowTarget'

/** Names the hives that the records say nothing about, so that silence is not taken for "no". */
export function gap(facts: Facts, kind: Gap, hives: Colony[]): string[] {
  if (hives.length === 0) return []
  const labels = hives.map(({ label }) => label)
  return [facts.t(`gap.${kind}`, { names: listed(facts, labels) })]
}

export function describePeriod({ t, formats }: Facts, period: Period): string {
  const from = period.from && formats.date(period.from)
  const to = period.to && formats.date(period.to)
  if (!to) return from ? t('period.from', { from }) : ''
  if (!from) return t('period.to', { to })
  return t(from === to ? 'period.on' : 'period.between', { from, to })
}

export function basisOf(facts: Facts, what: string): string {
  const { t, named, leftOut } = facts
  const where = named.length > 0 ? listed(facts, named) : t('basis.everywhere')
  const lookedUp = t('basis.lookedUp', { what, where, date: facts.formats.date(facts.knownFrom) })
  return leftOut ? `${lookedUp} ${t('basis.leftOut', { count: leftOut.count })}` : lookedUp
}
