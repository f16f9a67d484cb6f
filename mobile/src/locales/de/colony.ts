import type { Phrases } from '../phrases'

export const colony: Phrases['colony'] = {
  card: 'Stockkarte',
  print: 'Stockkarte drucken',
  season: 'Saison %{name}',
  strength: {
    title: 'Waben · %{season}',
    earlier: 'Frühere Saison',
    later: 'Spätere Saison',
    empty:
      'Zähle bei einer Durchsicht besetzte Waben, Brut- oder Futterwaben, dann erscheint hier ihr Verlauf.',
  },
}
