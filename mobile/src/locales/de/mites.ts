import type { Phrases } from '../phrases'

export const mites: Phrases['mites'] = {
  title: 'Milben',
  empty:
    'Keine Zählung im letzten Jahr. Zähle, was in einigen Tagen auf die Einlage fällt, oder nimm eine Bienenprobe.',
  guidance:
    'Die Grenzen sind Richtwerte für gemäßigtes Klima. Du kannst sie in den Optionen abschalten.',
  add: {
    varroaCount: 'Milben zählen',
    miteWash: 'Probe eintragen',
  },
  type: {
    varroaCount: 'Einlagen',
    miteWash: 'Bienenproben',
  },
  chart: {
    varroaCount: 'Milben pro Tag',
    miteWash: 'Milben je 100 Bienen',
    treated: 'Fall durch Behandlung',
    limit: 'Monatsgrenze',
  },
  wash: {
    mites: 'Gefundene Milben',
    bees: 'Bienen',
    beesHint: '30 g sind 300, 50 g sind 500',
    method: 'Methode',
    when: 'Wann',
  },
  delete: {
    action: 'Probe löschen',
    title: 'Diese Bienenprobe löschen?',
    message: 'Das lässt sich nicht rückgängig machen.',
  },
  list: {
    title: 'Bienenproben',
    hint: 'Lass ein Volk leer, wenn du keine Probe genommen hast.',
    save: {
      one: '%{count} Probe speichern',
      other: '%{count} Proben speichern',
    },
    saved: {
      one: '%{count} Probe gespeichert',
      other: '%{count} Proben gespeichert',
    },
  },
  course: {
    once: '%{product}, %{from}',
    between: '%{product}, %{from} bis %{to}',
    nextPass: 'Durchgang %{pass} von %{passes}, fällig am %{date}',
    recordPass: 'Durchgang eintragen',
    noRecount: 'Keine Zählung zeigt die Wirkung',
    recountFrom: 'Wieder zählen ab %{date}',
    recountNow: 'Hat es gewirkt? Eine neue Zählung zeigt es.',
    recount: 'Wieder zählen',
  },
  yard: {
    share: '%{count} von %{total}',
    counted: 'gezählt',
    treated: 'behandelt',
    tooHigh: 'zu behandeln',
    notCounted: 'Keine Zählung in %{count} Tagen',
    treat: 'Behandeln',
    treatSome: {
      one: '%{count} Volk behandeln',
      other: '%{count} Völker behandeln',
    },
  },
}
