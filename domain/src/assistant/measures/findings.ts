import { describeFindings, warningsOf } from '@broodbook/domain/inspections'
import { HEALTH_SIGNS, type HealthSign, type Inspection } from '@broodbook/domain/records'
import { orderBy } from 'es-toolkit/array/orderBy'
import type { Facts } from '../facts'
import { dated, quoted } from '../finding'
import { isTally } from '../isTally'
import type { HiveMeasure } from '../measure'
import { wordsOf } from '../words'

function finding(
  name: 'queenSeen' | 'eggs' | 'swarmSigns',
  found: (visit: Inspection) => boolean | null,
  detail?: (visit: Inspection, facts: Facts) => string | undefined,
): HiveMeasure {
  return {
    shape: 'finding',
    source: 'inspections',
    entries: ({ inspections }, facts) =>
      inspections.map((visit) => {
        const holds = found(visit)
        if (holds === null)
          return { ...dated(facts, 'inspection', visit, facts.t('notChecked')), holds }
        const said =
          detail?.(visit, facts) ?? facts.measureName(`${name}.${holds ? 'name' : 'lack'}`)
        return { ...dated(facts, 'inspection', visit, said), holds }
      }),
  }
}

export const queenSeen = finding('queenSeen', ({ queenSeen: seen }) =>
  seen === 'yes' || seen === 'no' ? seen === 'yes' : null,
)

export const eggs = finding('eggs', ({ eggsSeen }) => eggsSeen)

export const swarmSigns = finding(
  'swarmSigns',
  ({ swarmSigns: signs }) => (signs === null ? null : signs !== 'none'),
  (visit, { term }) => warningsOf({ ...visit, healthSigns: [] }, term)[0],
)

export const inspection: HiveMeasure = {
  shape: 'deed',
  source: 'inspections',
  sparesNew: true,
  usualDays: ({ keeper }) => keeper.inspectionIntervalDays,
  entries: ({ inspections, earlierInspections }, facts, asked) =>
    [...inspections, ...(isTally(inspection, asked) ? earlierInspections : [])].map((visit) =>
      dated(
        facts,
        'inspection',
        visit,
        describeFindings(visit, facts.keeper),
        ...warningsOf(visit, facts.term),
        quoted(facts, visit.note),
      ),
    ),
}

function signsNamedIn(note: string, { term }: Facts): HealthSign[] {
  const letters = wordsOf(note).join('')
  if (!letters) return []
  return HEALTH_SIGNS.filter((sign) =>
    letters.includes(wordsOf(term(`healthSign.${sign}`)).join('')),
  )
}

/** A sign that a note names is shown in the keeper's words, since those may deny it. */
export const health: HiveMeasure = {
  shape: 'deed',
  source: 'inspections',
  hasKinds: true,
  entries({ inspections, events }, facts) {
    const records = [
      ...inspections.map((visit) => ({ ...visit, type: 'inspection' as const, visit })),
      ...events.map((event) => ({ ...event, type: 'event' as const, visit: null })),
    ]
    return orderBy(records, ['at'], ['desc']).flatMap(({ type, visit, ...record }) => {
      const named = signsNamedIn(record.note, facts)
      const kinds = [...(visit?.healthSigns ?? []), ...named]
      if (kinds.length === 0) return []
      const ticked = visit ? warningsOf({ ...visit, swarmSigns: null }, facts.term) : []
      const note = named.length > 0 && quoted(facts, record.note)
      return { ...dated(facts, type, record, ...ticked, note), kinds }
    })
  },
}
