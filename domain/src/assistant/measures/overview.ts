import { isEnding } from '@broodbook/domain/hives'
import { warningsOf } from '@broodbook/domain/inspections'
import { dotted } from '@broodbook/domain/language'
import type { Colony } from '../colonies'
import type { Details } from '../details'
import type { Facts } from '../facts'
import { cite, dated, quoted } from '../finding'
import type { Entry, HiveMeasure } from '../measure'
import { death, merge, sale } from './changes'
import { bees, brood, stores } from './figures'
import * as findings from './findings'
import { mites } from './mites'
import { attention } from './needs'
import { queen, raising } from './queens'
import { withdrawal } from './treatments'

const ENDS = { dead: death, sold: sale, merged: merge }

function headed(heading: string, entries: Entry[]): Entry[] {
  return entries.map(({ text, citations }) => ({ heading, text, citations }))
}

function lastVisit(hive: Colony, facts: Facts, asked: Details): Entry[] {
  const [visit] = hive.inspections
  if (!visit) return []
  const atLastVisit = { ...hive, inspections: [visit] }
  const seen = (['queenSeen', 'eggs'] as const).map((name) => {
    const holds = findings[name].entries(atLastVisit, facts, asked)[0]?.holds ?? null
    return holds !== null && facts.measureName(`${name}.${holds ? 'name' : 'lack'}`)
  })
  const warnings = warningsOf(visit, facts.term)
  return [dated(facts, 'inspection', visit, ...warnings, ...seen, quoted(facts, visit.note))]
}

function needs(hive: Colony, facts: Facts, asked: Details): Entry[] {
  const none = { text: facts.t('no'), citations: cite('hive', hive) }
  return [attention.entries(hive, facts, asked)[0] ?? none]
}

/** One line for each hive of an apiary: its strength, and what it needs. */
function inBrief(hive: Colony, facts: Facts, asked: Details): Entry[] {
  const [strength] = bees.entries(hive, facts, asked)
  const [need] = attention.entries(hive, facts, asked)
  const text = dotted(need?.text ?? facts.measureName('attention.lack'), strength?.text)
  return [{ text, citations: (need ?? strength)?.citations ?? cite('hive', hive) }]
}

/** Of a colony that is gone it tells only that, since its last findings no longer hold. */
export const overview: HiveMeasure = {
  shape: 'state',
  source: 'overview',
  entries(hive, facts, asked) {
    const { term, measureName } = facts
    const newest = (measure: HiveMeasure): Entry[] =>
      measure.entries(hive, facts, asked).slice(0, 1)
    if (isEnding(hive.status)) {
      return headed(term(`hiveStatus.${hive.status}`), newest(ENDS[hive.status]))
    }
    if (!asked.hiveIds?.includes(hive.id)) return inBrief(hive, facts, asked)
    // A count from the last visit needs no date of its own.
    const frames = (measure: HiveMeasure): Entry[] =>
      newest(measure).map((count) =>
        count.at === hive.inspections[0]?.at
          ? { ...count, text: facts.t('frames', { count: count.value ?? 0 }) }
          : count,
      )
    const barring = withdrawal.entries(hive, facts, asked).filter(({ holds }) => holds !== false)
    return [
      ...headed(measureName('attention.name'), needs(hive, facts, asked)),
      ...headed(term('record.inspection'), lastVisit(hive, facts, asked)),
      ...headed(term('figure.framesOfBees'), frames(bees)),
      ...headed(term('figure.framesOfBrood'), frames(brood)),
      ...headed(term('figure.framesOfStores'), frames(stores)),
      ...headed(term('record.queen'), newest(queen)),
      ...headed(measureName('raising.name'), newest(raising)),
      ...headed(term('figure.mites'), newest(mites)),
      ...headed(term('eventKind.treatment'), barring),
    ]
  },
}
