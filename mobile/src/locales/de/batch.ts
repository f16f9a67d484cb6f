import type { Phrases } from '../phrases'

export const batch: Phrases['batch'] = {
  title: 'Mehrere Völker',
  labels: 'Etiketten drucken',
  when: 'Wann',
  job: {
    treatment: 'Behandeln',
    feeding: 'Füttern',
    harvest: 'Ernten',
    move: 'Umstellen',
    flag: 'Markieren',
    task: 'Aufgabe für jedes Volk',
  },
  save: { one: 'Für %{count} Volk speichern', other: 'Für %{count} Völker speichern' },
  saved: { one: 'Für %{count} Volk gespeichert', other: 'Für %{count} Völker gespeichert' },
  doseIsEach: 'Dosis und Menge gelten je Volk.',
  amountIs: 'Die Menge gilt',
  forEach: 'Je Volk',
  inTotal: 'Insgesamt',
  eachAndTotal: '%{each} je Volk, %{total} insgesamt.',
  moveTo: 'Zum Stand',
  noOtherApiary: 'Lege zuerst einen weiteren Stand an.',
  clashes: 'Dort schon vergeben: %{names}. Benenne diese Völker um oder lass sie weg.',
  chooseFlag: 'Wähle eine Markierung',
  replacesFlags: {
    one: 'Das ersetzt %{count} Markierung:',
    other: 'Das ersetzt %{count} Markierungen:',
  },
}
