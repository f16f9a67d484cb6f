import type { Phrases } from '../phrases'

export const hiveParts: Phrases['hiveParts'] = {
  needsApiary: {
    title: 'Lege zuerst einen Stand an',
    message: 'Völker und Aufgaben gehören zu einem Stand.',
    action: 'Stand anlegen',
  },
  chosen: {
    all: { one: '%{count} Volk', other: 'Alle %{count} Völker' },
    some: '%{count} von %{total} Völkern',
  },
  flag: 'Markierung',
  flagNote: 'Wofür?',
  nameClash: 'Name doppelt vergeben',
  inspected: 'Durchsicht %{when}',
  neverInspected: 'Noch keine Durchsicht',
  deathCause: 'Ursache',
  unknownCause: 'Unbekannt',
  newBeesOrigin: 'Herkunft der neuen Bienen',
  chooseAll: 'Alle',
  chooseNone: 'Keine',
  noMatch: 'Kein Volk heißt so.',
  range: {
    fill: '%{first} bis %{last} wählen',
    hint: 'Für eine Reihe: erstes und letztes Volk antippen.',
  },
  foulbrood: {
    title: 'Trotz Faulbrutverdacht Bienen umsetzen?',
    message:
      'Faulbrutverdacht bei %{names}. Bienen, Waben oder Geräte umzusetzen kann sie verbreiten.',
    save: 'Trotzdem speichern',
  },
}
