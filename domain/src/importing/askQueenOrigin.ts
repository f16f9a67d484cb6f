import { terms } from '../language'
import { QUEEN_ORIGINS, type Queen } from '../records'
import { importPhrases } from './phrases'
import type { Surroundings } from './previewImport'

/** Many files give no origin, and the keeper may know one that holds for all. */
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
    value: 'unknown',
    doubtful: false,
  })
  return QUEEN_ORIGINS.find((origin) => origin === answer)
}
