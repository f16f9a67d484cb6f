import {
  attentionReasons,
  cutoffFor,
  type AttentionReason,
  type Cutoff,
} from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import type { Task } from '@broodbook/domain/records'
import { groupBy } from 'es-toolkit/array/groupBy'
import type { Colony } from '../colonies'
import type { Facts } from '../facts'
import { cite, type Finding, type Line } from '../finding'
import { overdueTasks } from './tasks'
import { quoted } from './wording'

function reasonsOf(facts: Facts, hive: Colony, overdue: Task[], cutoff: Cutoff): AttentionReason[] {
  const [latest] = hive.inspections
  const reasons = attentionReasons(
    {
      ...hive,
      lastInspectionAt: latest?.at ?? null,
      lastSwarmSigns: latest?.swarmSigns ?? null,
      hasOverdueTask: overdue.length > 0,
      winterRest: hive.apiary?.winterRest === true,
    },
    cutoff,
  )
  const mayHaveBeenDropped = !latest && facts.knownFrom > cutoff.day
  return reasons.filter((reason) => reason !== 'inspectionDue' || !mayHaveBeenDropped)
}

function explain(
  facts: Facts,
  hive: Colony,
  overdue: Task[],
  reason: AttentionReason,
): Omit<Line, 'label'> {
  const { t, term, formats } = facts
  const [latest] = hive.inspections
  const name = term(`attention.${reason}`)
  if (reason === 'overdueTask') return { text: name, citations: cite('task', ...overdue) }
  if (reason === 'flag') {
    const text = `${term(`flag.${hive.flag}`)} ${quoted(facts, hive.flagNote)}`.trim()
    return { text, citations: cite('hive', hive) }
  }
  if (reason === 'queenless' || reason === 'mayHaveSwarmed' || !latest) {
    return { text: name, citations: cite('hive', hive) }
  }
  return {
    text: t('attention.lastInspected', { reason: name, date: formats.date(latest.at) }),
    citations: cite('inspection', latest),
  }
}

function attentionLines(facts: Facts, only?: AttentionReason): Line[] {
  const { inspectionIntervalDays, now, timeZone } = facts.keeper
  const cutoff = cutoffFor(inspectionIntervalDays, now, timeZone)
  const overdueOf = groupBy(overdueTasks(facts), ({ hiveId }) => hiveId ?? '')
  return facts.current.flatMap((hive) => {
    const overdue = overdueOf[hive.id] ?? []
    const reasons = reasonsOf(facts, hive, overdue, cutoff)
      .filter((reason) => reason === (only ?? reason))
      .map((reason) => explain(facts, hive, overdue, reason))
    if (reasons.length === 0) return []
    return {
      label: hive.label,
      text: dotted(...reasons.map(({ text }) => text)),
      citations: reasons.flatMap(({ citations }) => citations),
    }
  })
}

export function attention(facts: Facts): Finding {
  const lines = attentionLines(facts)
  return { heading: facts.t('attention.heading'), none: facts.t('attention.none'), lines }
}

export function queenless(facts: Facts): Finding {
  const lines = attentionLines(facts, 'queenless')
  return { heading: facts.t('queenless.heading'), none: facts.t('queenless.none'), lines }
}

export function inspectionDue(facts: Facts): Finding {
  return {
    heading: facts.t('inspectionDue.heading', { count: facts.keeper.inspectionIntervalDays }),
    none: facts.t('inspectionDue.none'),
    lines: attentionLines(facts, 'inspectionDue'),
  }
}
