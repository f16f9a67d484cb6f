import { compact } from 'es-toolkit/array/compact'
import { upperFirst } from 'es-toolkit/string/upperFirst'
import { describeBoxes } from '../boxes'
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
    found.framesOfBrood !== null && t('framesOfBrood', { count: found.framesOfBrood }),
    found.framesOfStores !== null && t('stores', { count: found.framesOfStores }),
    found.temperament !== null && t('temperament', { count: found.temperament }),
    describeBoxes(found, options.locale),
    found.weightKg !== null && formatsFor(options).typedWeight(found.weightKg),
  ]
  return upperFirst(dotted(...parts))
}

/** "Sealed queen cells · Supersedure". Null when there were no signs. */
function swarmWarning(
  { swarmSigns, cellStage, cellPurpose }: Fields<'inspection'>,
  term: Terms,
): string | null {
  if (swarmSigns === null || swarmSigns === 'none') return null
  const sign = term(`swarmSigns.${swarmSigns}`)
  if (swarmSigns !== 'chargedCells') return sign
  return dotted(
    cellStage ? term(`cells.${cellStage}`) : sign,
    cellPurpose && term(`cellPurpose.${cellPurpose}`),
  )
}

/** The swarm signs and health signs that an inspection found. */
export function warningsOf(found: Fields<'inspection'>, term: Terms): string[] {
  return compact([
    swarmWarning(found, term),
    ...found.healthSigns.map((sign) =>
      sign === 'suspectedFoulbrood' && found.foulbroodClearedOn
        ? term('foulbroodCleared')
        : term(`healthSign.${sign}`),
    ),
  ])
}

/** "Bring: Super, Feed". Null when nothing is wanted. */
export function describeBring({ bring }: Fields<'inspection'>, term: Terms): string | null {
  const things = bring.map((thing) => term(`bring.${thing}`)).join(', ')
  return things ? term('toBring', { things }) : null
}
