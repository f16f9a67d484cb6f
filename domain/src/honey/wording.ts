import { compact } from 'es-toolkit/array/compact'
import { formatsFor, phrasebook, type FormatOptions, type Language } from '../language'
import { PHRASES } from '../locales'
import type { HoneyLot, HoneyTake } from '../records'
import type { Portion } from './portions'
import { honeyInLot, type HoneyTotal } from './total'

export const honeyPhrases = phrasebook(PHRASES, 'honey')

/** "1 super + 3 frames" */
export function describeTake(
  { supersTaken, frames }: Pick<HoneyTake, 'supersTaken' | 'frames'>,
  language: Language,
): string {
  const t = honeyPhrases[language]
  return compact([
    supersTaken && t('supers', { count: supersTaken }),
    frames && t('frames', { count: frames }),
  ]).join(' + ')
}

export function markEstimate(figure: string, isEstimate: boolean): string {
  return isEstimate ? `≈\u00a0${figure}` : figure
}

/** "12 kg", "≈ 12 kg", "12 kg so far" or "Not weighed yet" */
export function describeHoney(total: HoneyTotal, options: FormatOptions): string {
  const t = honeyPhrases[options.locale]
  const amount = markEstimate(formatsFor(options).weight(total.kg), total.isEstimate)
  if (total.waiting === 0) return amount
  return total.waiting === total.records ? t('notWeighed') : t('soFar', { amount })
}

/** What the lot weighed, or else what its harvests did. */
export function describeLotWeight(
  { lot, portions }: { lot: HoneyLot; portions: Portion[] },
  options: FormatOptions,
): string {
  return lot.lotKg === null
    ? describeHoney(honeyInLot(lot, portions), options)
    : formatsFor(options).typedWeight(lot.lotKg)
}

export function describeWater({ waterPercent }: HoneyLot, options: FormatOptions): string | null {
  return waterPercent === null ? null : formatsFor(options).percent(waterPercent, { max: 2 })
}
