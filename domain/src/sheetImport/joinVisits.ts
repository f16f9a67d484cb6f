import { groupBy } from 'es-toolkit/array/groupBy'
import { addressKey, comparable, type Entry } from '../importing'
import type { AnyFields } from '../records'
import { labelled, type Reading } from './reading'

function linesOf({ fields, extra = '' }: Entry): string[] {
  const { note = '' }: AnyFields = fields
  return [String(note), ...extra.split('\n')].filter(Boolean)
}

/** The one inspection that several rows make, unless they contradict each other. */
function joined(entries: Entry[]): Entry | undefined {
  const [first, ...others] = entries
  const all: AnyFields[] = entries.map(({ fields }) => fields)
  const fields: AnyFields = Object.assign({}, ...all, { note: all[0]?.note })
  const agrees = (one: AnyFields): boolean =>
    Object.keys(one).every(
      (name) => name === 'note' || comparable(name, one[name]) === comparable(name, fields[name]),
    )
  if (!first || others.length === 0 || !all.every(agrees)) return

  const inEveryRow = linesOf(first).filter((line) =>
    others.every((one) => linesOf(one).includes(line)),
  )
  const more = others.flatMap(linesOf).filter((line) => !inEveryRow.includes(line))
  return { ...first, fields, extra: [first.extra, ...more].filter(Boolean).join('\n') }
}

/** Some apps write a row for each finding, all with the time of the visit. */
export function joinVisits(entries: Entry[], { kind, isOwn, ask, t }: Reading): Entry[] {
  if (kind !== 'inspections' || isOwn) return entries
  const timed = entries.filter(({ type, at }) => type === 'inspection' && at?.includes('T'))
  const visits = Object.values(
    groupBy(timed, (one) => `${addressKey(one)} ${one.hiveKey} ${one.at}`),
  )
  const replacements = new Map<Entry, Entry[]>()
  for (const rows of visits.filter(({ length }) => length > 1)) {
    const visit = joined(rows)
    if (visit) rows.forEach((row, index) => replacements.set(row, index === 0 ? [visit] : []))
  }
  if (replacements.size === 0) return entries

  const options = labelled(['oneVisit', 'severalVisits'], t)
  const answer = ask({
    key: 'visits',
    topic: 'file',
    question: t('ask.visits'),
    options,
    value: 'oneVisit',
  })
  return answer === 'oneVisit' ? entries.flatMap((one) => replacements.get(one) ?? one) : entries
}
