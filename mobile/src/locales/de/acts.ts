import type { Phrases } from '../phrases'

export const acts: Phrases['acts'] = {
  sameVisit: 'Beim selben Besuch: %{parts}. Ein neues Datum gilt für alles.',
  onlyInspection: 'Notiz und Fotos werden mitgelöscht. Der Rest des Besuchs bleibt.',
  newLife:
    '%{name} behält Namen und Etikett und beginnt als neues Volk. Befunde, Königinnen, Markierung und offene Aufgaben des alten Volkes gelten dafür nicht.',
  scope: {
    label: 'Änderungen gelten für',
    thisHive: 'Dieses Volk',
    all: 'Alle %{count}',
  },
  undo: {
    title: 'Rückgängig machen?',
    confirm: 'Rückgängig machen',
    all: 'Für alle %{count} zurücknehmen',
    visit: 'Ganzen Besuch zurücknehmen',
    split: 'Teilung zurücknehmen',
    merge: 'Vereinigung zurücknehmen',
    requeen: 'Umweiseln zurücknehmen',
    moved: 'Umstellen zurücknehmen',
    died: 'Verlust zurücknehmen',
    sold: 'Verkauf zurücknehmen',
    restocked: 'Neubesetzung zurücknehmen',
    renamed: 'Umbenennung zurücknehmen',
  },
  obstacle: {
    title: 'Nimm zuerst den späteren Eintrag zurück',
    message: 'Etwas später Eingetragenes baut hierauf auf.',
    open: 'Öffnen',
  },
  will: {
    live: '%{names} ist wieder ein lebendes Volk, samt offenen Aufgaben.',
    mark: '%{names} gilt wieder als „%{status}“.',
    reign: 'Die Königin von %{year} ist wieder in %{names}.',
    reignUntil: 'Die Königin von %{year} wird bis %{date} in %{names} geführt.',
    keepObservations: 'Spätere Beobachtungen bleiben bei der Königin, die zurückkommt.',
    moveBack: {
      one: '%{names} kommt zurück an den Stand %{apiary}.',
      other: '%{names} kommen zurück an den Stand %{apiary}.',
    },
    stand: {
      one: '%{names} bleibt am jetzigen Stand.',
      other: '%{names} bleiben am jetzigen Stand.',
    },
    rename: '„%{names}“ heißt wieder „%{name}“.',
    flag: {
      one: 'Die Markierung von %{names} ist wieder wie zuvor.',
      other: 'Die Markierungen von %{names} sind wieder wie zuvor.',
    },
    dropEmptyWeight: 'Das für %{names} eingetragene Leergewicht wird entfernt.',
    deleteEntry: '„%{title}“ vom %{date} wird bei %{names} gelöscht.',
    deleteContent: 'Notiz und Fotos werden mitgelöscht.',
    leaveRegister:
      'Die Behandlung verschwindet aus dem Bestandsbuch, das du fünf Jahre aufbewahren musst.',
    deleteApiary: 'Der Bienenstand %{name} wird gelöscht.',
    deleteHive: {
      one: 'Das Volk %{names} wird gelöscht.',
      other: 'Die Völker %{names} werden gelöscht.',
    },
    deleteQueen: 'Das Profil der Königin von %{year} in %{names} wird gelöscht.',
    reopenTask: 'Die Aufgabe „%{title}“ ist wieder offen.',
    deleteTask: 'Die Aufgabe „%{title}“ wird gelöscht.',
    keepHive: {
      one: '%{names} bleibt, weil es spätere Einträge hat.',
      other: '%{names} bleiben, weil sie spätere Einträge haben.',
    },
    keepQueen: 'Die Königin von %{year} bleibt in %{names}, weil es spätere Beobachtungen gibt.',
    keepTask: 'Die Aufgabe „%{title}“ bleibt, wo sie schon erledigt ist.',
  },
}
