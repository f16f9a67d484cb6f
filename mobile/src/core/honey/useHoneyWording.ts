import {
  describeHoney,
  describeTake,
  honeyPhrases,
  honeyTotal,
  type Portion,
} from '@broodbook/domain/honey'
import type { HoneyLot } from '@broodbook/domain/records'
import { usePreferences } from '@/core/session'

export interface HoneyWording {
  /** The words that screens share with the printed book. */
  say: typeof honeyPhrases.en
  amountOf(portions: Portion[]): string
  takenIn(take: Parameters<typeof describeTake>[0]): string
  nameOfLot(lot: HoneyLot): string
}

export function useHoneyWording(): HoneyWording {
  const preferences = usePreferences()
  const say = honeyPhrases[preferences.locale]
  return {
    say,
    amountOf: (portions) => describeHoney(honeyTotal(portions), preferences),
    takenIn: (take) => describeTake(take, preferences.locale),
    nameOfLot: ({ lotNumber }) => say('lot', { number: lotNumber }),
  }
}
