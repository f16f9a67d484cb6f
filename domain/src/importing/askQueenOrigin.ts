import { terms } from '../language'
import { QUEEN_ORIGINS, type Queen } from '../records'
import { importPhrases } from './phrases'
import type { Surroundings } from './previewImport'

/** A queen must have an origin, and many files give none. */
export function askQueenOrigin({
  ask,
  preferences: { locale },
}: Surroundings): Queen['origin'] | undefined {
  const answer = ask({
    key: 'origin',
    topic: 'file',
    question: importPhrases[locale]('ask.queenOrigin'),
    options: QUEEN_ORIGINS.map((value) => ({
      value,
      label: terms[locale](`queenOrigin.${value}`),
    })),
    value: 'ownRearing',
    doubtful: true,
  })
  return QUEEN_ORIGINS.find((origin) => origin === answer)
}
