import { dayOf } from '@broodbook/domain/dates'
import { dotted } from '@broodbook/domain/language'
import { groupBy } from 'es-toolkit/array/groupBy'
import { orderBy } from 'es-toolkit/array/orderBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { meanBy } from 'es-toolkit/math/meanBy'
import { lineOf, type Finding, type Line } from '../finding'
import type { Entry } from '../measure'
import { holds, placed, sumOf, unrecorded, valueOf, type Row, type Study } from './study'

function describeSum(study: Study, entries: Entry[]): string {
  const { facts, measure } = study
  const amount = measure.sum?.(entries, facts) ?? measure.amount?.(sumOf(study, entries), facts)
  return dotted(amount, !measure.addsUp && facts.t('times', { count: entries.length }))
}

/** Deeds, newest first, as one entry. */
export function summed(study: Study, entries: Entry[]): Entry {
  const { t, formats } = study.facts
  const at = entries[0]?.at
  return {
    value: sumOf(study, entries),
    text: dotted(describeSum(study, entries), at && t('lastTime', { what: formats.date(at) })),
    citations: entries.flatMap(({ citations }) => citations),
  }
}

function isFigure({ measure }: Study): boolean {
  return measure.shape === 'level' || measure.shape === 'gauge'
}

/** Every deed counts, and of a hive's figures only the latest. */
function countedOf(study: Study, { entries }: Row): Entry[] {
  return isFigure(study) ? entries.slice(0, 1) : entries.filter(holds)
}

function inAll(study: Study): string | undefined {
  const all = study.rows.flatMap((row) => countedOf(study, row))
  if (all.length === 0) return undefined
  return study.facts.t('result.total', { amount: describeSum(study, all) })
}

function perHive(study: Study): (Entry & Line)[] {
  const lines = study.rows.flatMap((row) => {
    const entries = countedOf(study, row)
    if (!entries[0]) return []
    const entry = isFigure(study) ? entries[0] : summed(study, entries)
    return { ...entry, ...lineOf(row.hive, entry) }
  })
  return orderBy(lines, [valueOf], ['desc'])
}

export function total(study: Study): Finding {
  const remarks = isFigure(study) ? unrecorded(study) : []
  return { result: inAll(study), lines: perHive(study), remarks }
}

export function average(study: Study): Finding {
  const { facts, measure } = study
  const lines = perHive(study)
  if (lines.length === 0) return { lines }
  const mean = meanBy(lines, valueOf)
  const amount = measure.amount?.(mean, facts) ?? facts.formats.number(mean, { max: 1 })
  const result = facts.t('result.average', { amount, count: lines.length })
  return { result, lines, remarks: unrecorded(study) }
}

function groupLine(study: Study, label: string, entries: Entry[]): Entry & Line {
  return { ...summed(study, entries), label, text: describeSum(study, entries) }
}

function datedEntries({ rows }: Study): (Entry & { at: string })[] {
  return rows.flatMap(({ entries }) =>
    entries.flatMap((entry) => (entry.at ? { ...entry, at: entry.at } : [])),
  )
}

export function perMonth(study: Study): Finding {
  const { formats, keeper } = study.facts
  const oldestFirst = sortBy(datedEntries(study), ['at'])
  const months = groupBy(oldestFirst, ({ at }) => dayOf(at, keeper.timeZone).slice(0, 7))
  const lines = Object.entries(months).map(([month, entries]) =>
    groupLine(study, formats.month(`${month}-01`), entries),
  )
  return { result: inAll(study), lines, isOnePiece: true }
}

/** A deed counts where its hive stood at the time. */
export function perApiary(study: Study): Finding {
  const all = study.rows.flatMap(({ hive, entries }) => placed(study, hive, entries))
  const lines = Object.values(groupBy(all, ({ place }) => place.id)).map((entries) =>
    groupLine(study, entries[0]?.place.name ?? '', entries),
  )
  return { result: inAll(study), lines: orderBy(lines, [valueOf], ['desc']), isOnePiece: true }
}
