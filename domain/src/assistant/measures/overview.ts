import { isEnding } from '@broodbook/domain/hives'
import { describeFindings, warningsOf } from '@broodbook/domain/inspections'
import { dotted } from '@broodbook/domain/language'
import type { Colony } from '../colonies'
import type { Details } from '../details'
import type { Facts } from '../facts'
import { cite, dated, quoted } from '../finding'
import type { Entry, HiveMeasure } from '../measure'
import { death, merge, sale } from './changes'
import { bees, brood, stores } from './figures'
import { mites } from './mites'
import { attention } from './needs'
import { queen, raising } from './queens'
import { withdrawal } from './treatments'

const ENDS = { dead: death, sold: sale, merged: merge }

/** The frames have lines of their own, since each may come from a different visit. */
const NO_FRAMES = { framesOfBees: null, framesOfBrood: null, framesOfStores: null }

function headed(heading: string, entries: Entry[]): Entry[] {
  return entries.map(({ text, citations }) => ({ heading, text, citations }))
}

function lastVisit({ inspections: [visit] }: Colony, facts: Facts): Entry[] {
  if (!visit) return []
  const findings = describeFindings({ ...visit, ...NO_FRAMES }, facts.keeper)
  const warnings = warningsOf(visit, facts.term)
  return [dated(facts, 'inspection', visit, findings, ...warnings, quoted(facts, visit.note))]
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
    const barring = withdrawal.entries(hive, facts, asked).filter(({ holds }) => holds !== false)
    return [
      ...headed(measureName('attention.name'), needs(hive, facts, asked)),
      ...headed(term('record.inspection'), lastVisit(hive, facts)),
      ...headed(term('figure.framesOfBees'), newest(bees)),
      ...headed(term('figure.framesOfBrood'), newest(brood)),
      ...headed(term('figure.framesOfStores'), newest(stores)),
      ...headed(term('record.queen'), newest(queen)),
      ...headed(measureName('raising.name'), newest(raising)),
      ...headed(term('figure.mites'), newest(mites)),
      ...headed(term('eventKind.treatment'), barring),
    ]
  },
}
