import {
  attentionReasons,
  cutoffsFor,
  type AttentionReason,
  type Cutoffs,
} from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import { miteWording, tooManyMites, type MiteLevel } from '@broodbook/domain/mites'
import { hasLapsed } from '@broodbook/domain/raising'
import type { Task } from '@broodbook/domain/records'
import { groupBy } from 'es-toolkit/array/groupBy'
import type { Colony } from '../colonies'
import { mitesIn } from '../colonyMites'
import { lastSwarmCheck, needsIn } from '../colonyNeeds'
import type { Facts } from '../facts'
import { cite, type Finding, type Line } from '../finding'
import { overdueTasks } from './tasks'
import { quoted } from './wording'

function excessOf({ keeper, today }: Facts, hive: Colony): MiteLevel | null {
  const { levels, courses } = mitesIn(hive, keeper)
  return tooManyMites(levels, courses, today)
}

function reasonsOf(
  facts: Facts,
  hive: Colony,
  overdue: Task[],
  cutoffs: Cutoffs,
): AttentionReason[] {
  const [latest] = hive.inspections
  const reasons = attentionReasons(
    {
      ...hive,
      ...needsIn(hive, facts.today, facts.keeper.timeZone),
      tooManyMites: excessOf(facts, hive),
      hasOverdueTask: overdue.length > 0,
      winterRest: hive.apiary?.winterRest === true,
      winterRestUntil: hive.apiary?.winterRestUntil ?? null,
    },
    cutoffs,
  )
  const mayHaveBeenDropped = !latest && facts.knownFrom > cutoffs.inspection.day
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
  if (reason === 'planOverdue' && hive.plan)
    return { text: name, citations: cite('queenPlan', hive.plan) }
  const isFinding = reason === 'foulbrood' || reason === 'lowStores' || reason === 'noEggs'
  const found = isFinding && needsIn(hive, facts.today, facts.keeper.timeZone)[reason]
  if (found)
    return { text: `${name} (${formats.date(found.at)})`, citations: cite('inspection', found) }
  const mites = reason === 'tooManyMites' && excessOf(facts, hive)
  if (mites) {
    const amount = miteWording(facts.keeper.locale).amount(mites)
    return {
      text: `${name} (${amount}, ${formats.date(mites.at)})`,
      citations: cite(mites.type, mites),
    }
  }
  if (reason === 'flag') {
    const text = `${term(`flag.${hive.flag}`)} ${quoted(facts, hive.flagNote)}`.trim()
    return { text, citations: cite('hive', hive) }
  }
  const check = lastSwarmCheck(hive)
  if (reason === 'chargedCells' && check && check !== latest) {
    return { text: `${name} (${formats.date(check.at)})`, citations: cite('inspection', check) }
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
  const cutoffs = cutoffsFor(inspectionIntervalDays, now, timeZone)
  const late = overdueTasks(facts).filter((task) => !hasLapsed(task, facts.today, timeZone))
  const overdueOf = groupBy(late, ({ hiveId }) => hiveId ?? '')
  return facts.current.flatMap((hive) => {
    const overdue = overdueOf[hive.id] ?? []
    // A colony that is raising a queen needs no attention for it, but is queenless all the same.
    const judged = only === 'queenless' ? { ...hive, plan: null } : hive
    const reasons = reasonsOf(facts, judged, overdue, cutoffs)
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
