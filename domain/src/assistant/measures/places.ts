import { isLiving, sortByName } from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import { countBy } from 'es-toolkit/array/countBy'
import { orderBy } from 'es-toolkit/array/orderBy'
import { livesIn } from '../colonyLives'
import { cite, describePeriod } from '../finding'
import type { HiveMeasure, Listing } from '../measure'

export const hives: HiveMeasure = {
  shape: 'state',
  source: 'hives',
  onPhone: 'better',
  hasKinds: true,
  entries(hive, facts) {
    const [, ...restocks] = livesIn(hive, facts)
    const restock = restocks.at(-1)
    const origin = restock?.origin ?? hive.origin
    const text = dotted(
      hive.apiary?.name,
      facts.term(`hiveType.${hive.type}`),
      facts.term(`hiveOrigin.${origin}`),
      describePeriod(facts, { from: restock?.startedOn ?? hive.establishedOn }),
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
