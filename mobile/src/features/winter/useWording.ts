import { feedName } from '@broodbook/domain/feeding'
import { dotted } from '@broodbook/domain/language'
import type { Hemisphere } from '@broodbook/domain/season'
import { fromKg, toLitres } from '@broodbook/domain/units'
import { COLONY_KG, feedFor, fullFrameKg, type Stores } from '@broodbook/domain/winter'
import { compact } from 'es-toolkit/array/compact'
import { round } from 'es-toolkit/math/round'
import { sumBy } from 'es-toolkit/math/sumBy'
import { useFormats, useTerms } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { useToday } from '@/core/time'
import { isAtTarget, type WinterStores } from './queries'
import { useText } from './useText'

export interface Wording {
  /** "About 14 kg · target 20 kg" */
  amount(stores: Stores, targetKg: number): string
  /** "6 kg short, about 7 L of 2:1 syrup" */
  shortfall(shortKg: number): string
  workedFrom(stores: Stores, of: WinterStores): string
  /** How many hives are short, have enough, and are not known. */
  tally(all: WinterStores[]): string
  /** Null if no hive is known to be short. */
  total(all: WinterStores[]): string | null
}

/** Stores are rounded down and shortfalls up, since an overestimate starves a colony. */
export function useWording(hemisphere: Hemisphere): Wording {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const today = useToday()
  const { unitWeight, unitVolume } = usePreferences()

  const whole = (kg: number, toWhole: (amount: number) => number): string =>
    format.typedAmount(toWhole(round(fromKg(kg, unitWeight), 2)), unitWeight)

  function syrup(litres: number): string {
    const decimals = unitVolume === 'L' ? 0 : 1
    const volume = round(Math.max(litres, 1) / toLitres(1, unitVolume), decimals)
    return t('syrup', { volume: format.typedAmount(volume, unitVolume) })
  }

  function shortfall(shortKg: number): string {
    const need = feedFor(shortKg, today, hemisphere)
    const feed =
      'fondantKg' in need
        ? t('fondant', { weight: whole(need.fondantKg, Math.ceil) })
        : syrup(need.syrupLitres)
    return t('short', { weight: whole(shortKg, Math.ceil), feed })
  }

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
            bees: format.weight(COLONY_KG),
          }),
      countsSupers && t('withSupers'),
      fedKg > 0 && t('fedSince', { weight: format.weight(round(fedKg, 1)) }),
      kinds.length > 0 && t('leftOut', { kinds: kinds.join(', ') }),
      fedKg === 0 && kinds.length === 0 && t('notFedSince'),
    ]).join(' ')
  }

  return {
    shortfall,
    workedFrom,
    amount: ({ kg }, targetKg) =>
      t('about', { weight: whole(kg, Math.floor), target: whole(targetKg, Math.round) }),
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
      const shortKg = sumBy(all, (one) => one.shortKg)
      return shortKg > 0 ? shortfall(shortKg) : null
    },
  }
}
