import { dotted } from '@broodbook/domain/language'
import { SEVERITIES, type Severity } from '@broodbook/domain/records'
import { mitesPerDay, severityOf } from '@broodbook/domain/varroa'
import { orderBy } from 'es-toolkit/array/orderBy'
import type { Facts } from '../facts'
import { cite, type Finding } from '../finding'
import { gap } from './wording'

function latestCounts(
  facts: Facts,
  wanted: readonly Severity[],
): Pick<Finding, 'lines' | 'remarks'> {
  const { t, term, formats, current, keeper } = facts
  const lines = current.flatMap(({ label, counts: [latest] }) => {
    if (!latest) return []
    const perDay = mitesPerDay(latest.finalCount, latest.days)
    const severity = severityOf(perDay, keeper)
    if (!wanted.includes(severity)) return []
    const rate = t('miteLoad.perDay', { rate: formats.number(perDay, { min: 1 }) })
    const text = dotted(rate, term(`severity.${severity}`), formats.date(latest.at))
    return { label, text, citations: cite('varroaCount', latest), perDay }
  })
  const uncounted = current.filter(({ counts }) => counts.length === 0)
  return { lines: orderBy(lines, ['perDay'], ['desc']), remarks: gap(facts, 'noCount', uncounted) }
}

export function miteLoad(facts: Facts): Finding {
  const found = latestCounts(facts, SEVERITIES)
  return { heading: facts.t('miteLoad.heading'), none: facts.t('miteLoad.none'), ...found }
}

export function highMites(facts: Facts): Finding {
  const found = latestCounts(facts, ['high'])
  return { heading: facts.t('highMites.heading'), none: facts.t('highMites.none'), ...found }
}
