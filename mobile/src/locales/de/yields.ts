import type { Phrases } from '../phrases'

export const yields: Phrases['yields'] = {
  waiting: {
    one: 'Honig von %{count} Volk ist noch nicht gewogen und fehlt in dieser Summe.',
    other: 'Honig von %{count} Völkern ist noch nicht gewogen und fehlt in dieser Summe.',
  },
  uncounted: {
    one: '%{count} Los enthält Honig, der zu keinem Volk gehört und in dieser Summe fehlt.',
    other: '%{count} Lose enthalten Honig, der zu keinem Volk gehört und in dieser Summe fehlt.',
  },
  weighed: 'Gewogen',
  notWeighed: 'Nicht einzeln gewogen',
  estimates:
    '≈ steht für eine Schätzung: ein Anteil an einem Gewicht, das für viele Völker eingetragen wurde.',
  honey: 'Honig',
  mean: 'Standmittel',
  ofMean: '%{percent} des Mittels',
  partOfSeason: 'Teil der Saison',
  leftWithSwarm: 'Abgeschwärmt',
  temperament: 'Sanftmut',
  swarming: 'Schwarmstimmung',
  drop: 'Milben pro Tag',
  wash: 'Milben je 100 Bienen',
  outOf: '%{value} von %{total}',
  behind: {
    harvests: { one: '%{count} Ernte', other: '%{count} Ernten' },
    inspections: { one: '%{count} Durchsicht', other: '%{count} Durchsichten' },
    counts: { one: '%{count} Zählung', other: '%{count} Zählungen' },
  },
}
