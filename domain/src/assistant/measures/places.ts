import { isEnding, isLiving, sortByName } from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import { countBy } from 'es-toolkit/array/countBy'
import { orderBy } from 'es-toolkit/array/orderBy'
import { cite, describePeriod } from '../finding'
import type { Entry, HiveMeasure, Listing } from '../measure'
import { death, merge, sale } from './changes'
import { inspection } from './findings'
import { mites } from './mites'
import { attention } from './needs'
import { queen } from './queens'
import { withdrawal } from './treatments'

const ENDS = { dead: death, sold: sale, merged: merge }

/** Of a colony that is gone it tells only that, since its last findings no longer hold. */
export const overview: HiveMeasure = {
  shape: 'state',
  source: 'overview',
  entries(hive, facts, asked) {
    const { term, measureName } = facts
    const newest = (heading: string, measure: HiveMeasure): Entry[] =>
      measure
        .entries(hive, facts, asked)
        .slice(0, 1)
        .map(({ text, citations }) => ({ text: dotted(heading, text), citations }))
    if (isEnding(hive.status)) return newest(term(`hiveStatus.${hive.status}`), ENDS[hive.status])

    const [needs = { text: measureName('attention.lack'), citations: cite('hive', hive) }] = newest(
      measureName('attention.name'),
      attention,
    )
    return [
      needs,
      ...newest(term('record.inspection'), inspection),
      ...newest(term('record.queen'), queen),
      ...newest(measureName('mites.name'), mites),
      ...newest(term('eventKind.treatment'), withdrawal),
    ]
  },
}

export const hives: HiveMeasure = {
  shape: 'state',
  source: 'hives',
  hasKinds: true,
  entries(hive, facts) {
    const origin = hive.events.find(({ change }) => change === 'restocked')?.origin ?? hive.origin
    const text = dotted(
      hive.apiary?.name,
      facts.term(`hiveType.${hive.type}`),
      facts.term(`hiveOrigin.${origin}`),
      describePeriod(facts, { from: hive.establishedOn }),
    )
    return [{ text, kinds: [hive.type, origin], citations: cite('hive', hive) }]
  },
}

export const apiaries: Listing = {
  shape: 'listing',
  source: 'hives',
  find({ t, colonies, apiaries: all }) {
    const living = colonies.filter(({ status }) => isLiving(status))
    const counts = countBy(living, ({ apiaryId }) => apiaryId)
    const lines = sortByName(all)
      .filter(({ id, putAway }) => !putAway || counts[id])
      .map((apiary) => {
        const count = counts[apiary.id] ?? 0
        const text = t('result.hives', { count })
        return { label: apiary.name, text, citations: cite('apiary', apiary), count }
      })
    const result = t('result.apiaries', { count: lines.length })
    return { result, lines: orderBy(lines, ['count'], ['desc']), isOnePiece: true }
  },
}
