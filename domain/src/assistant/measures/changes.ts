import { dayOf } from '@broodbook/domain/dates'
import { endingOf, type Ending } from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import type { ColonyChange, HiveEvent } from '@broodbook/domain/records'
import { orderBy } from 'es-toolkit/array/orderBy'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import { livesIn } from '../colonyLives'
import { cite, dated, quoted } from '../finding'
import type { HiveMeasure } from '../measure'

function ending(as: Ending): HiveMeasure {
  return {
    shape: 'deed',
    source: 'hives',
    onPhone: 'better',
    countsGone: true,
    entries(hive, facts) {
      const { t, term, formats, keeper, onPhone, knownFrom } = facts
      return [...livesIn(hive, facts)].reverse().flatMap(({ end }) => {
        if (end?.as !== as) return []
        // A summary lacks the records that would date an older end.
        const at = onPhone.lives || end.on >= knownFrom ? end.on : undefined
        const entry = hive.events.find(
          (event) => endingOf(event) === as && dayOf(event.at, keeper.timeZone) === at,
        )
        const text = dotted(
          at ? formats.date(at) : t('undated'),
          end.cause && term(`deathCause.${end.cause}`),
          entry && otherPlace(entry),
          entry && quoted(facts, entry.note),
        )
        return { at, text, citations: entry ? cite('event', entry) : cite('hive', hive) }
      })
    },
  }
}

export const death = ending('dead')
export const sale = ending('sold')
export const merge = ending('merged')

function otherPlace(event: HiveEvent): string | null {
  if (event.change === 'moved') return `${event.fromApiaryName ?? ''} → ${event.toApiaryName ?? ''}`
  return event.otherHiveName && `${event.direction === 'from' ? '←' : '→'} ${event.otherHiveName}`
}

function changed(change: ColonyChange): HiveMeasure {
  return {
    shape: 'deed',
    source: 'hives',
    entries: ({ events }, facts, { hiveIds = [] }) =>
      events
        // Both halves record a split, and it must count once.
        .filter((one) => one.change === change && (one.direction !== 'from' || hiveIds.length > 0))
        .map((one) => ({
          ...dated(facts, 'event', one, otherPlace(one), quoted(facts, one.note)),
          fromApiaryId: one.fromApiaryId,
        })),
  }
}

export const split = changed('split')
export const move: HiveMeasure = { ...changed('moved'), isOfPlaces: true }

/** An inspection, a queen's end and a scale can each tell of a swarm. Those of one day are one. */
export const swarmed: HiveMeasure = {
  shape: 'deed',
  source: 'overview',
  entries(hive, facts) {
    const { term, keeper } = facts
    const { id, inspections, queens, suspectedSwarm: drop } = hive
    const said = term('swarmSigns.swarmed')
    const all = [
      ...inspections
        .filter(({ swarmSigns }) => swarmSigns === 'swarmed')
        .map((visit) => dated(facts, 'inspection', visit, said)),
      ...queens.flatMap(({ id, endedOn: at, endReason }) =>
        at && endReason === 'swarmed' ? dated(facts, 'queen', { id, at }, said) : [],
      ),
      ...(drop
        ? [dated(facts, 'hive', { id, at: drop.at }, term('attention.mayHaveSwarmed'))]
        : []),
    ]
    const oneADay = uniqBy(all, ({ at }) => dayOf(at, keeper.timeZone))
    return orderBy(oneADay, ['at'], ['desc'])
  },
}
