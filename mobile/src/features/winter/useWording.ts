import { feedName, volumeText } from '@broodbook/domain/feeding'
import { dotted } from '@broodbook/domain/language'
import type { Hemisphere } from '@broodbook/domain/season'
import { fromKg, toKg } from '@broodbook/domain/units'
import {
  COLONY_KG,
  feedFor,
  fullFrameKg,
  inWholeUnits,
  isAtTarget,
  type Stores,
} from '@broodbook/domain/winter'
import { compact } from 'es-toolkit/array/compact'
import { round } from 'es-toolkit/math/round'
import { sumBy } from 'es-toolkit/math/sumBy'
import { useFormats, useTerms } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { useToday } from '@/core/time'
import type { WinterStores } from './queries'
import { useText } from './useText'

export interface Wording {
  /** "About 14 kg · target 20 kg" */
  amount(of: WinterStores): string
  /** "6 kg short, about 7 L of 2:1 syrup" */
  shortfall(of: WinterStores): string
  workedFrom(stores: Stores, of: WinterStores): string
  /** How many hives are short, have enough, and are not known. */
  tally(all: WinterStores[]): string
  /** Null if no hive is known to be short. */
  total(all: WinterStores[]): string | null
}

export function useWording(hemisphere: Hemisphere): Wording {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const today = useToday()
  const { unitWeight, unitVolume } = usePreferences()

  const weight = (amount: number): string => format.typedAmount(amount, unitWeight)
  const shortOf = (one: WinterStores): number => inWholeUnits(one, unitWeight).short

  function feed(short: number): string {
    const need = feedFor(toKg(short, unitWeight), today, hemisphere)
    if ('fondantKg' in need) {
      const amount = Math.ceil(round(fromKg(need.fondantKg, unitWeight), 2))
      return t('fondant', { weight: weight(amount) })
    }
    const litres = Math.max(need.syrupLitres, 1)
    const volume = volumeText(unitVolume === 'L' ? Math.round(litres) : litres, unitVolume, format)
    return t('syrup', { volume })
  }

  const shortfall = (short: number): string =>
    t('short', { weight: weight(short), feed: feed(short) })

  function workedFrom(
    { basis, figure, fedKg, leftOut }: Stores,
    { hive, countsSupers }: WinterStores,
  ): string {
    const date = format.dayAndMonth(figure.at)
    const kinds = leftOut.map((kind) => (kind ? feedName(kind, term) : t('unnamedFeed')))
    return compact([
      basis === 'framesOfStores'
        ? t('fromFrames', {
            count: figure.value,
            date,
            each: format.weight(fullFrameKg(hive) ?? 0),
          })
        : t('fromWeight', {
            date,
            weight: format.weight(figure.value),
            empty: format.weight(hive.emptyKg ?? 0),
            bees: format.roughWeight(COLONY_KG),
          }),
      countsSupers && t('withSupers'),
      fedKg > 0 && t('fedSince', { weight: format.roughWeight(fedKg) }),
      kinds.length > 0 && t('leftOut', { kinds: kinds.join(', ') }),
      fedKg === 0 && kinds.length === 0 && t('notFedSince'),
    ]).join(' ')
  }

  return {
    shortfall: (one) => shortfall(shortOf(one)),
    workedFrom,
    amount(one) {
      const { has, target } = inWholeUnits(one, unitWeight)
      return t('about', { weight: weight(has), target: weight(target) })
    },
    tally(all) {
      const short = all.filter(({ shortKg }) => shortKg > 0).length
      const enough = all.filter(isAtTarget).length
      const unknown = all.length - short - enough
      return dotted(
        short > 0 && t('tally.short', { count: short }),
        enough > 0 && t('tally.enough', { count: enough }),
        unknown > 0 && t('tally.unknown', { count: unknown }),
      )
    },
    total(all) {
      const short = sumBy(all, shortOf)
      return short > 0 ? shortfall(short) : null
    },
  }
}
