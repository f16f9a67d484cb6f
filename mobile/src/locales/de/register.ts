import type { Phrases } from '../phrases'

export const register: Phrases['register'] = {
  allApiaries: 'Alle Bienenstände',
  complete: 'Jeder Eintrag hat alle Pflichtangaben.',
  onlyIncomplete: 'Nur diese zeigen',
  showAll: 'Alle zeigen',
  incomplete: {
    one: 'Bei %{count} Eintrag fehlt eine Pflichtangabe. Tippe ihn zum Ergänzen an.',
    other: 'Bei %{count} Einträgen fehlen Pflichtangaben. Tippe einen zum Ergänzen an.',
  },
  withdrawal: 'Wartezeit bis %{day}',
  missing: 'Es fehlt: %{fields}',
  saveFor: {
    one: 'Für %{count} Volk speichern',
    other: 'Für %{count} Völker speichern',
  },
  moreDetails: 'Weitere Angaben',
  otherPasses: {
    title: 'Auch für die anderen Durchgänge',
    detail: 'Ergänzt nur, was dort fehlt',
  },
  wholeEntry: 'Ganzen Eintrag öffnen',
  keeper: {
    title: 'Deine Angaben',
    empty: 'Name, Anschrift und Registriernummer für den Ausdruck',
    name: 'Name',
    address: 'Anschrift',
  },
  marks: {
    title: 'Fehlende Angaben markieren',
    detail: 'Die das EU-Recht verlangt',
  },
  csv: 'CSV',
  pdf: 'PDF teilen',
  empty: {
    title: 'Noch keine Behandlungen',
    message:
      'Trage bei einem Volk eine Behandlung ein, dann steht sie hier, bereit fürs Veterinäramt.',
    action: 'Volk wählen',
  },
}
