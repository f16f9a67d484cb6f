import { uniqBy } from 'es-toolkit/array/uniqBy'
import { MAX_CITATIONS, MAX_MESSAGE_LENGTH, type Citation, type RecordType } from '../records'
import type { Answer } from './contract'
import type { Facts } from './facts'

export const BULLET = '• '
const MAX_NAMES = 12
/** Leaves a chat message room for the heading and the remarks. */
const MAX_LINES_LENGTH = MAX_MESSAGE_LENGTH - 10_000

export type Source =
  | 'inspections'
  | 'overview'
  | 'tasks'
  | 'counts'
  | 'treatments'
  | 'harvests'
  | 'feedings'
  | 'queens'
  | 'weights'
  | 'notes'

/** One statement, with the records that it rests on. */
export interface Line {
  label: string
  text: string
  citations: Citation[]
}

export interface Finding {
  heading: string
  /** Said in place of the heading when there are no lines. */
  none: string
  lines: Line[]
  remarks?: string[]
}

export function cite(recordType: RecordType, ...records: { id: string }[]): Citation[] {
  return records.map(({ id }) => ({ recordType, recordId: id }))
}

/** On one line, and cut between characters, never inside an emoji. */
export function excerpt(text: string, length: number): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()]
  return characters.slice(0, length).join('') + (characters.length > length ? '…' : '')
}

export function listed({ t }: Facts, names: string[]): string {
  const some = names.slice(0, MAX_NAMES).join(', ')
  const count = names.length - MAX_NAMES
  return count > 0 ? t('moreNames', { names: some, count }) : some
}

export function basisOf(facts: Facts, what: string): string {
  const { t, named, leftOut } = facts
  const where = named.length > 0 ? listed(facts, named) : t('basis.everywhere')
  const lookedUp = t('basis.lookedUp', { what, where, date: facts.formats.date(facts.knownFrom) })
  return leftOut ? `${lookedUp} ${t('basis.leftOut', { count: leftOut.count })}` : lookedUp
}

function linesThatFit(lines: Line[]): Line[] {
  let length = 0
  let citations = 0
  return lines.filter((line) => {
    length += bulleted(line).length + 1
    citations += line.citations.length
    return length <= MAX_LINES_LENGTH && citations <= MAX_CITATIONS
  })
}

function bulleted({ label, text }: Line): string {
  return `${BULLET}${label}: ${text}`
}

export function toAnswer(facts: Facts, source: Source, finding: Finding): Answer {
  const { t, named } = facts
  const lines = linesThatFit(finding.lines)
  const unlisted = finding.lines.length - lines.length
  const opening = finding.lines.length > 0 ? finding.heading : finding.none
  return {
    text: [
      named.length > 0 ? `${listed(facts, named)} — ${opening}` : opening,
      ...lines.map(bulleted),
      ...(unlisted > 0 ? [t('moreLines', { count: unlisted })] : []),
      ...(finding.remarks ?? []),
    ].join('\n'),
    citations: uniqBy(
      lines.flatMap((line) => line.citations),
      ({ recordId }) => recordId,
    ),
    basis: basisOf(facts, t(`source.${source}`)),
  }
}
