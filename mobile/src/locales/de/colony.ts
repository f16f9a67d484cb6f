import type { Phrases } from '../phrases'

export const colony: Phrases['colony'] = {
  card: 'Stockkarte',
  print: 'Stockkarte drucken',
  season: 'Saison %{name}',
  strength: {
    title: 'Waben',
    earlier: 'Frühere Saison',
    later: 'Spätere Saison',
    empty:
      'Zähle bei zwei Durchsichten besetzte Waben, Brut- oder Futterwaben, dann erscheint hier ihr Verlauf.',
  },
}
