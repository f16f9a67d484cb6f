import { dayOf, isWithin, shiftDay } from '@broodbook/domain/dates'
import type { Colony } from '../colonies'
import { SUMMARY_DAYS } from '../contract'
import type { Facts } from '../facts'
import { excerpt, listed, type Finding } from '../finding'
import type { Period } from '../period'

const QUOTE_LENGTH = 160

type Gap =
  | 'queenNotChecked'
  | 'tooFewInspections'
  | 'swarmNotChecked'
  | 'noInspection'
  | 'noCount'
  | 'noQueen'
  | 'notWeighed'

/** Names the hives that the records say nothing about, so that silence is not taken for "no". */
export function gap(facts: Facts, kind: Gap, hives: Colony[]): string[] {
  if (hives.length === 0) return []
  const labels = hives.map(({ label }) => label)
  const date = facts.formats.date(facts.knownFrom)
  return [facts.t(`gap.${kind}`, { names: listed(facts, labels), date })]
}

export function quoted({ t }: Facts, note: string): string {
  return note.trim() && t('quoted', { text: excerpt(note, QUOTE_LENGTH) })
}

export function describePeriod({ t, formats }: Facts, period: Period): string {
  const from = period.from && formats.date(period.from)
  const to = period.to && formats.date(period.to)
  if (!to) return from ? t('period.from', { from }) : t('period.any')
  if (!from) return t('period.to', { to })
  return t(from === to ? 'period.on' : 'period.between', { from, to })
}

export interface KnownPeriod {
  period: string
  covers(record: { at: string }): boolean
}

/** Answers only for the part of a period whose records are all at hand, and says so. */
export function inKnownPart(
  facts: Facts,
  asked: Period,
  find: (known: KnownPeriod) => Finding,
): Finding {
  const { knownFrom, keeper } = facts
  const { from = shiftDay(facts.today, -SUMMARY_DAYS), to } = asked
  const unseen = facts.t('gap.earlier', { date: facts.formats.date(knownFrom) })
  if (to && to < knownFrom) return { heading: unseen, none: unseen, lines: [] }

  const known = { from: from < knownFrom ? knownFrom : from, to }
  const finding = find({
    period: describePeriod(facts, known),
    covers: ({ at }) => isWithin(dayOf(at, keeper.timeZone), known),
  })
  return from < knownFrom ? { ...finding, remarks: [...(finding.remarks ?? []), unseen] } : finding
}
