import type { Phrases } from '../phrases'

export const queens: Phrases['queens'] = {
  current: 'Aktuelle Königin',
  past: 'Frühere Königinnen',
  named: 'Königin %{year}',
  colony: 'Volk',
  status: 'Status',
  established: 'Gegründet am',
  add: 'Königin eintragen',
  replace: 'Umweiseln',
  end: 'Königin austragen',
  leaving: 'Die Königin %{year} geht',
  arriving: 'Die neue Königin',
  year: 'Jahrgang',
  origin: 'Herkunft',
  markColor: 'Zeichenfarbe',
  suggested: 'Jahresfarbe: %{color}',
  markNumber: 'Zeichennummer',
  startedOn: 'Im Volk seit',
  herEnd: 'Ihr Abgang',
  ended: 'Ausgetragen',
  movedAway: 'In ein anderes Volk gewechselt',
  reason: 'Grund',
  chooseReason: 'Wähle einen Grund',
  endedOn: 'Enddatum',
  clearIfBack: 'leeren, falls sie wieder auftaucht',
  beforeArrival: 'Da war sie noch nicht im Volk',
  willBeQueenless: '%{name} gilt als weisellos, bis du eine Königin einträgst.',
  queenless: {
    title: 'Keine Königin',
    message: 'Trage sie ein, sobald sie zugesetzt ist oder legt. Dann ist das Volk wieder aktiv.',
  },
  unrecorded: {
    title: 'Königin nicht eingetragen',
    message: 'Lege ihr Profil an, um Alter, Zeichnung, Fotos und Beobachtungen festzuhalten.',
  },
  gone: {
    title: 'Keine aktuelle Königin',
    message: 'Dieses Volk wird nicht mehr geführt. Eine neue Königin ändert seinen Status nicht.',
  },
  delete: {
    action: 'Königin löschen',
    title: 'Diese Königin löschen?',
    message:
      'Ihre Beobachtungen und Fotos werden mitgelöscht. Um sie zu behalten, trage sie aus oder weisle um.',
  },
  observation: {
    list: 'Beobachtungen',
    add: 'Beobachtung eintragen',
    text: 'Was hast du gesehen?',
    delete: 'Beobachtung löschen',
    deleteTitle: 'Diese Beobachtung löschen?',
  },
  colonyUntil: 'Bis',
  earlierColonies: 'Frühere Völker',
  raising: {
    title: 'Zieht eine Königin nach',
    message:
      'Sobald du sie oder ihre Stifte in einer Durchsicht einträgst, genügt ein Antippen für ihr Profil.',
  },
  sighted: {
    title: 'Königin ohne Profil',
    message:
      'Eine Durchsicht fand eine Königin oder ihre Stifte. Das Volk gilt als weisellos, bis du sie einträgst.',
  },
}
