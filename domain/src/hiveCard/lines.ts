import { describeBoxes } from '../boxes'
import { feedAmountText, feedName } from '../feeding'
import type { Visit } from '../inspections'
import { dotted, formatsFor, terms, type FormatOptions } from '../language'
import { miteWording, type MiteLevel } from '../mites'
import type { BoxChange, Hive, HiveEvent, Queen } from '../records'
import type { Season } from '../season'

/** One hive's records of one season. */
export interface SeasonCard {
  hive: Pick<Hive, 'name' | 'type'> & { apiaryName: string }
  season: Season
  queens: Queen[]
  visits: Visit[]
  events: HiveEvent[]
  boxChanges: BoxChange[]
  counts: MiteLevel[]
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
  const say = miteWording(options.locale)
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
    ...counts.map((level) => ({
      at: level.at,
      text: dotted(term(`record.${level.type}`), say.amount(level), say.remark(level)),
    })),
  ]
}
