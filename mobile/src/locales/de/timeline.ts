import type { Phrases } from '../phrases'

export const timeline: Phrases['timeline'] = {
  show: 'Anzeigen',
  filter: {
    all: 'Alle Einträge',
    inspection: 'Durchsichten',
    treatment: 'Behandlungen',
    feeding: 'Fütterungen',
    harvest: 'Ernten',
    note: 'Notizen',
    colonyChange: 'Veränderungen',
    varroaCount: 'Milbenzählungen',
    queen: 'Königinnen',
    boxChange: 'Zargen',
    weighing: 'Wägungen',
  },
  filterTitle: 'Verlauf filtern',
  older: 'Ältere Einträge anzeigen',
  empty: {
    title: 'Noch keine Einträge',
    message: 'Mit der ersten Durchsicht beginnt die Geschichte dieses Volkes.',
  },
  none: {
    title: 'Davon gibt es noch nichts',
    message: 'Dieses Volk hat keinen Eintrag dieser Art.',
    action: 'Alle Einträge anzeigen',
  },
  until: 'bis %{date}',
  withdrawalEnds: 'Wartezeit bis %{date}',
  harvest: { one: '%{weight} aus %{count} Wabe', other: '%{weight} aus %{count} Waben' },
  unfitHarvest: 'In Behandlung oder Wartezeit',
  mites: { one: '%{count} Milbe', other: '%{count} Milben' },
  drop: { one: '%{mites} an %{count} Tag', other: '%{mites} in %{count} Tagen' },
  wash: {
    one: '%{mites} auf %{count} Biene',
    other: '%{mites} auf %{count} Bienen',
  },
  queen: {
    arrival: 'Neue Königin',
    end: 'Königin ausgetragen',
    number: 'Nr. %{number}',
    moved: 'In ein anderes Volk gewechselt',
  },
  earlierColony: 'Früheres Volk',
}
