import { describeFindings } from '@broodbook/domain/inspections'
import { dotted } from '@broodbook/domain/language'
import type { Inspection } from '@broodbook/domain/records'
import type { Colony } from '../colonies'
import type { Facts } from '../facts'
import { cite, type Finding, type Line } from '../finding'
import { gap, quoted } from './wording'

export const MAX_LOOK_BACK = 20

type Sighting = 'seen' | 'notSeen' | 'notChecked' | 'tooFew'

/** Only a recorded "no" is "not seen". An empty or unknown entry says nothing about her. */
function sighting({ inspections }: Colony, count: number): Sighting {
  const entries = inspections.slice(0, count).map(({ queenSeen }) => queenSeen)
  if (entries.includes('yes')) return 'seen'
  if (entries.length < count) return 'tooFew'
  return entries.every((entry) => entry === 'no') ? 'notSeen' : 'notChecked'
}

export function queenNotSeen(facts: Facts, { count = 2 }: { count?: number }): Finding {
  const { t, formats, current } = facts
  const where = (wanted: Sighting): Colony[] =>
    current.filter((hive) => sighting(hive, count) === wanted)
  return {
    heading: t('queenNotSeen.heading', { count }),
    none: t('queenNotSeen.none', { count }),
    lines: where('notSeen').map(({ label, inspections }) => {
      const last = inspections.slice(0, count)
      const text = last.map(({ at }) => formats.date(at)).join(', ')
      return { label, text, citations: cite('inspection', ...last) }
    }),
    remarks: [
      ...gap(facts, 'queenNotChecked', where('notChecked')),
      ...gap(facts, 'tooFewInspections', where('tooFew')),
    ],
  }
}

/** A line for each hive whose latest inspection `say` has something to say about. */
function latestLines(facts: Facts, say: (latest: Inspection) => string | null): Line[] {
  return facts.current.flatMap(({ label, inspections: [latest] }) => {
    const said = latest && say(latest)
    if (!said) return []
    const text = dotted(facts.formats.date(latest.at), said)
    return { label, text, citations: cite('inspection', latest) }
  })
}

function uninspected(facts: Facts): string[] {
  const hives = facts.current.filter(({ inspections }) => inspections.length === 0)
  return gap(facts, 'noInspection', hives)
}

function swarmSign({ term }: Facts, { swarmSigns }: Inspection): string | null {
  return swarmSigns && swarmSigns !== 'none' ? term(`swarmSigns.${swarmSigns}`) : null
}

export function lastVisit(facts: Facts): Finding {
  const { t, term, keeper } = facts
  const describe = (visit: Inspection): string =>
    dotted(
      describeFindings(visit, keeper),
      swarmSign(facts, visit),
      ...visit.healthSigns.map((sign) => term(`healthSign.${sign}`)),
      quoted(facts, visit.note),
    )
  return {
    heading: t('lastVisit.heading'),
    none: t('lastVisit.none'),
    lines: latestLines(facts, (latest) => describe(latest) || t('lastVisit.blank')),
    remarks: uninspected(facts),
  }
}

export function swarmSigns(facts: Facts): Finding {
  const unchecked = facts.current.filter(({ inspections }) => inspections[0]?.swarmSigns === null)
  return {
    heading: facts.t('swarmSigns.heading'),
    none: facts.t('swarmSigns.none'),
    lines: latestLines(facts, (latest) => swarmSign(facts, latest)),
    remarks: [...gap(facts, 'swarmNotChecked', unchecked), ...uninspected(facts)],
  }
}
