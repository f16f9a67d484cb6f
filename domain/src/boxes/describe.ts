import { dotted, phrasebook, type Language } from '../language'
import { PHRASES } from '../locales'
import type { BoxChange } from '../records'
import type { BoxKind, BoxStep } from './carry'

const phrases = phrasebook(PHRASES, 'boxes')

/** "+1" or "−2". A first count is no change. */
export function changeIn({ before, after }: BoxStep, kind: BoxKind): string | undefined {
  const [from, to] = [before[kind], after[kind]]
  if (from === null || to === null || from === to) return undefined
  return to > from ? `+${to - from}` : `−${from - to}`
}

/** "1 super put on", or "2 brood boxes · 3 supers". */
export function describeBoxes(
  { broodBoxes, supers, supersAdded }: Pick<BoxChange, BoxKind> & Partial<BoxChange>,
  language: Language,
): string {
  const t = phrases[language]
  const added = supers === null ? (supersAdded ?? 0) : 0
  return dotted(
    broodBoxes !== null && t('broodBoxes', { count: broodBoxes }),
    supers !== null && t(supers > 0 ? 'supers' : 'noSupers', { count: supers }),
    added !== 0 && t(added > 0 ? 'putOn' : 'takenOff', { count: Math.abs(added) }),
  )
}
