import type { Phrases } from '../phrases'

export const apiaries: Phrases['apiaries'] = {
  add: 'Stand anlegen',
  new: 'Neuer Stand',
  edit: 'Stand bearbeiten',
  yours: 'Deine Bienenstände',
  addHive: 'Neues Volk',
  hivesTitle: 'Völker',
  hives: { one: '%{count} Volk', other: '%{count} Völker' },
  needy: { one: '%{count} Volk braucht dich', other: '%{count} Völker brauchen dich' },
  flagged: { one: '%{count} markiert', other: '%{count} markiert' },
  winterRest: 'Winterruhe',
  winterRestNotice: 'Winterruhe: Hier wird keine Durchsicht fällig.',
  counts: { attention: 'Brauchen dich', due: 'Diese Woche', colonies: 'Völker' },
  empty: {
    title: 'Lege deinen ersten Stand an',
    message:
      'Ein Stand ist ein Ort, an dem deine Völker stehen, etwa der Garten oder eine Obstwiese.',
  },
  firstHive: {
    title: 'Lege jetzt deine Völker an',
    message: 'Jedes Volk bekommt seinen eigenen Verlauf.',
  },
  noHives: {
    title: 'Hier steht kein Volk',
    message: 'Lege ein Volk an, um seine Stockkarte zu beginnen.',
  },
  form: {
    name: 'Name',
    nameInUse: 'Du hast schon einen Bienenstand namens %{name}.',
    lat: 'Breitengrad',
    lon: 'Längengrad',
    notes: 'Notizen',
    winterRest: 'Solange wird keine Durchsicht fällig.',
    restUntil: 'Letzter Ruhetag',
    winterTarget: 'Wintervorrat je Volk',
    usually: 'ohne Angabe %{weight}',
  },
  location: {
    title: 'Standort',
    purpose: 'für Wetter und Jahreszeiten',
    use: 'Meinen Standort verwenden',
    stillSearching: 'Speichern, bevor dein Standort gefunden ist?',
    denied:
      'Der Standort ist nicht freigegeben. Du kannst die Koordinaten eintippen oder einfügen.',
    unavailable:
      'Das Handy findet seinen Standort nicht. Versuche es erneut oder tippe die Koordinaten ein.',
  },
  delete: {
    action: 'Stand löschen',
    title: '%{name} löschen?',
    message: 'Notizen und Aufgaben werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
    blocked: {
      one: 'An diesem Stand steht noch ein Volk. Stelle es erst um oder lösche es.',
      other: 'An diesem Stand stehen noch %{count} Völker. Stelle sie erst um oder lösche sie.',
    },
  },
  reports: {
    title: 'Berichte',
    all: 'Saison, Arzneimittel, Honig, Völkerzahl',
    season: 'Saisonbilanz',
    register: 'Bestandsbuch',
  },
  restsUntil: 'Winterruhe bis %{date}: Hier wird keine Durchsicht fällig.',
}
