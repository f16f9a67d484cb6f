import { describeBoxes } from '../boxes'
import { feedAmountText, feedName } from '../feeding'
import type { Visit } from '../inspections'
import { dotted, formatsFor, terms, type FormatOptions } from '../language'
import type { BoxChange, Hive, HiveEvent, Queen, VarroaCount } from '../records'
import type { Season } from '../season'
import { cardPhrases } from './phrases'

/** One hive's records of one season. */
export interface SeasonCard {
  hive: Pick<Hive, 'name' | 'type'> & { apiaryName: string }
  season: Season
  queens: Queen[]
  visits: Visit[]
  events: HiveEvent[]
  boxChanges: BoxChange[]
  counts: Pick<VarroaCount, 'at' | 'perDay'>[]
}

/** What stands on a card between its visits. */
export interface Line {
  at: string
  text: string
}

export function linesOf(
  { events, boxChanges, counts }: SeasonCard,
  options: FormatOptions,
): Line[] {
  const t = cardPhrases[options.locale]
  const term = terms[options.locale]
  const format = formatsFor(options)

  const ofEvent = (event: HiveEvent): string =>
    dotted(
      term(event.change ? `colonyChange.${event.change}` : `eventKind.${event.kind}`),
      event.product,
      event.dose,
      event.amountKg !== null && feedAmountText(event, format),
      event.feedType && feedName(event.feedType, term),
      event.honeyKg !== null && format.typedWeight(event.honeyKg),
      event.otherHiveName,
      event.toApiaryName,
      event.note,
    )
  return [
    ...events.map((event) => ({ at: event.at, text: ofEvent(event) })),
    ...boxChanges.map((change) => ({
      at: change.at,
      text: dotted(term('record.boxChange'), describeBoxes(change, options.locale), change.note),
    })),
    ...counts.map(({ at, perDay }) => ({
      at,
      text: dotted(
        term('record.varroaCount'),
        t('perDay', { rate: format.number(perDay, { min: 1 }) }),
      ),
    })),
  ]
}
