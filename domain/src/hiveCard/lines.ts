import { describeBoxes } from '../boxes'
import { feedAmountText, feedName } from '../feeding'
import type { Portion } from '../honey/portions'
import { honeyTotal } from '../honey/total'
import { describeHoney, describeTake } from '../honey/wording'
import type { Visit } from '../inspections'
import { dotted, formatsFor, terms, type FormatOptions } from '../language'
import { miteWording, type MiteLevel } from '../mites'
import type {
  BoxChange,
  Hive,
  HiveEvent,
  HiveWeighing,
  HoneyTake,
  Queen,
  QueenPlan,
} from '../records'
import type { Season } from '../season'

/** One hive's records of one season. */
export interface SeasonCard {
  hive: Pick<Hive, 'name' | 'type'> & { apiaryName: string }
  season: Season
  queens: Queen[]
  visits: Visit[]
  events: HiveEvent[]
  boxChanges: BoxChange[]
  takes: HoneyTake[]
  portions: Portion[]
  counts: MiteLevel[]
  weighings: HiveWeighing[]
  plans: QueenPlan[]
}

/** What stands on a card between its visits. */
export interface Line {
  at: string
  text: string
}

export function linesOf(
  { events, boxChanges, takes, portions, counts, weighings, plans }: SeasonCard,
  options: FormatOptions,
): Line[] {
  const say = miteWording(options.locale)
  const term = terms[options.locale]
  const format = formatsFor(options)

  function honeyOf({ id }: { id: string }): string | undefined {
    const portion = portions.find((one) => one.id === id)
    return portion && describeHoney(honeyTotal([portion]), options)
  }
  const ofEvent = (event: HiveEvent): string =>
    dotted(
      term(event.change ? `colonyChange.${event.change}` : `eventKind.${event.kind}`),
      event.product,
      event.dose,
      event.amountKg !== null && feedAmountText(event, format),
      event.feedType && feedName(event.feedType, term),
      honeyOf(event),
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
    ...takes.map((take) => ({
      at: take.at,
      text: dotted(
        term('record.honeyTake'),
        describeTake(take, options.locale),
        honeyOf(take),
        take.note,
      ),
    })),
    ...counts.map((level) => ({
      at: level.at,
      text: dotted(term(`record.${level.type}`), say.amount(level), say.remark(level)),
    })),
    ...weighings.map(({ at, weightKg, note }) => ({
      at,
      text: dotted(term('record.weighing'), format.typedWeight(weightKg), note),
    })),
    ...plans.map(({ at, leftWith }) => ({
      at,
      text: dotted(term('record.queenPlan'), term(`leftWith.${leftWith}`)),
    })),
  ]
}
