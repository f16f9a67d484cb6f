import { upperFirst } from 'es-toolkit/string/upperFirst'
import { dotted, formatsFor, type FormatOptions, type Terms } from '../language'
import type { Fields } from '../records'
import { findingPhrases } from './phrases'

/** "Queen seen · brood 4 of 5 · 14 frames of bees". What was not checked is not mentioned. */
export function describeFindings(found: Fields<'inspection'>, options: FormatOptions): string {
  const t = findingPhrases[options.locale]
  const parts = [
    found.queenSeen !== null && t(`queen.${found.queenSeen}`),
    found.eggsSeen !== null && t(found.eggsSeen ? 'eggs' : 'noEggs'),
    found.broodPattern !== null && t('brood', { count: found.broodPattern }),
    found.framesOfBees !== null && t('bees', { count: found.framesOfBees }),
    found.framesOfStores !== null && t('stores', { count: found.framesOfStores }),
    found.temperament !== null && t('temperament', { count: found.temperament }),
    found.weightKg !== null && formatsFor(options).typedWeight(found.weightKg),
  ]
  return upperFirst(dotted(...parts))
}

/** The swarm signs and health signs that an inspection found. */
export function warningsOf(
  { swarmSigns, healthSigns }: Fields<'inspection'>,
  term: Terms,
): string[] {
  return [
    ...(swarmSigns && swarmSigns !== 'none' ? [term(`swarmSigns.${swarmSigns}`)] : []),
    ...healthSigns.map((sign) => term(`healthSign.${sign}`)),
  ]
}
