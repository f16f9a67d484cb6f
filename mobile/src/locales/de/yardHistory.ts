import type { Phrases } from '../phrases'

export const yardHistory: Phrases['yardHistory'] = {
  title: 'Verlauf',
  detail: 'Notizen, Arbeiten, Wanderungen und Honig',
  honey: 'Honig',
  seasonHoney: 'Honig: %{amount}',
  arrival: {
    one: '%{count} Volk kam vom Stand %{apiary}',
    other: '%{count} Völker kamen vom Stand %{apiary}',
  },
  departure: {
    one: '%{count} Volk ging zum Stand %{apiary}',
    other: '%{count} Völker gingen zum Stand %{apiary}',
  },
  addNote: 'Notiz hinzufügen',
  when: 'Wann',
  nothing: 'Schreibe eine Notiz oder füge ein Foto hinzu',
  empty: {
    title: 'Noch nichts eingetragen',
    message:
      'Notiere, was hier blüht oder was der Eigentümer sagte. Arbeiten an vielen Völkern, Wanderungen und Honig erscheinen von selbst.',
  },
  delete: {
    action: 'Notiz löschen',
    title: 'Diese Notiz löschen?',
    message: 'Ihre Fotos werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
  },
}
