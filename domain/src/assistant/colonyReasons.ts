import { pick } from 'es-toolkit/object/pick'
import { attentionReasons, type AttentionReason } from '../hives'
import { miteWording, tooManyMites, type MiteLevel } from '../mites'
import { hasLapsed } from '../raising'
import type { Task } from '../records'
import { taskGroup } from '../tasks'
import type { Colony } from './colonies'
import { mitesIn } from './colonyMites'
import { lastSwarmCheck, needsIn } from './colonyNeeds'
import type { Facts } from './facts'
import { cite, quoted } from './finding'
import type { Entry } from './measure'

function excessOf(hive: Colony, { keeper, today }: Facts): MiteLevel | null {
  if (hive.shown) return hive.shown.tooManyMites
  const { levels, courses } = mitesIn(hive, keeper)
  return tooManyMites(levels, courses, today)
}

function overdueOf({ id }: Colony, { openTasksOf, today, keeper }: Facts): Task[] {
  return (openTasksOf[id] ?? []).filter(
    (task) => taskGroup(task, keeper.now) === 'overdue' && !hasLapsed(task, today, keeper.timeZone),
  )
}

/** The reasons that the Hives tab shows: today, or on a later day if nothing is done until then. */
export function reasonsIn(hive: Colony, facts: Facts, day = facts.today): AttentionReason[] {
  const cutoffs = facts.cutoffsOn(day)
  const reasons = attentionReasons(
    {
      ...pick(hive, ['status', 'flag', 'establishedOn', 'suspectedSwarm']),
      ...needsIn(hive, day, facts.keeper.timeZone),
      tooManyMites: excessOf(hive, facts),
      hasOverdueTask: hive.shown?.hasOverdueTask ?? overdueOf(hive, facts).length > 0,
      winterRest: hive.apiary?.winterRest === true,
      winterRestUntil: hive.apiary?.winterRestUntil ?? null,
    },
    cutoffs,
  )
  const mayHaveBeenDropped =
    !hive.shown && !hive.inspections[0] && facts.knownFrom > cutoffs.inspection.day
  return reasons.filter((reason) => reason !== 'inspectionDue' || !mayHaveBeenDropped)
}

export function explainReason(hive: Colony, facts: Facts, reason: AttentionReason): Entry {
  const { t, term, formats } = facts
  const [latest] = hive.inspections
  const name = term(`attention.${reason}`)
  if (reason === 'overdueTask')
    return { text: name, citations: cite('task', ...overdueOf(hive, facts)) }
  if (reason === 'planOverdue' && hive.plan)
    return { text: name, citations: cite('queenPlan', hive.plan) }
  const isFinding = reason === 'foulbrood' || reason === 'lowStores' || reason === 'noEggs'
  const found = isFinding && needsIn(hive, facts.today, facts.keeper.timeZone)[reason]
  if (found)
    return { text: `${name} (${formats.date(found.at)})`, citations: cite('inspection', found) }
  const mites = reason === 'tooManyMites' && excessOf(hive, facts)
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
    text: t('lastInspected', { reason: name, date: formats.date(latest.at) }),
    citations: cite('inspection', latest),
  }
}
