import type { Phrases } from '../phrases'

export const importing: Phrases['importing'] = {
  title: 'Importieren',
  intro:
    'Nimm deine bisherigen Aufzeichnungen mit. Du siehst, was hinzukommt, bevor etwas gespeichert wird.',
  sheet: {
    title: 'Eine Tabelle',
    detail:
      'Völker, Durchsichten, Behandlungen, Fütterungen oder Ernten, gespeichert als „CSV UTF-8“, mit Spaltennamen wie Volk und Datum',
  },
  archive: {
    title: 'Ein Broodbook-Archiv',
    detail:
      'Die Zip-Datei eines Exports. Sie holt zurück, was fehlt, und lässt den Rest, wie er ist',
  },
  choose: 'Datei wählen',
  another: 'Weitere Datei importieren',
  waiting: 'Die Datei lässt eine Frage offen. Beantworte sie, um zu sehen, was hinzukommt.',
  columns: {
    title: 'Spalten und Einheiten',
    kind: 'Die Datei enthält',
    unit: 'Einheit in der Datei',
    litres: 'Liter',
    absent: 'Nicht in der Datei',
    unnamed: 'Spalte %{number}',
    unread: {
      one: 'Diese Spalte wird nicht importiert: %{names}',
      other: 'Diese Spalten werden nicht importiert: %{names}',
    },
  },
  apiary: { label: 'Bienenstand für Zeilen ohne Angabe', byName: 'Volk am Namen erkennen' },
  strays: 'Importierte Völker',
  willAdd: 'Kommt hinzu',
  nothingNew: 'Nichts Neues',
  newHives: 'Neue Völker',
  newApiaries: 'Neue Bienenstände',
  alreadyThere: { title: 'Schon vorhanden', detail: 'Daran ändert sich nichts' },
  leftOut: {
    title: 'Ausgelassene Zeilen',
    detail: 'Korrigiere die Datei und importiere sie erneut. Nichts kommt doppelt hinzu.',
  },
  sample: 'So wurde Zeile %{line} gelesen',
  add: 'Importieren',
  addRows: { one: '%{count} Zeile importieren', other: '%{count} Zeilen importieren' },
  addGoodRows: {
    one: 'Nur %{count} Zeile importieren',
    other: 'Nur %{count} Zeilen importieren',
  },
  restore: 'Wiederherstellen',
  adding: 'Wird hinzugefügt…',
  nothingAdded: 'Es wurde nichts hinzugefügt.',
  neverSynced:
    'Dieses Handy hat noch nicht vollständig synchronisiert. Sind diese Einträge schon in deinem Konto, warte ab, sonst hast du sie doppelt.',
  photos: 'Fotos',
  type: {
    apiary: 'Bienenstände',
    hive: 'Völker',
    queen: 'Königinnen',
    queenObservation: 'Beobachtungen zu Königinnen',
    inspection: 'Durchsichten',
    event: 'Ereignisse',
    varroaCount: 'Milbenzählungen',
    miteWash: 'Bienenproben',
    task: 'Aufgaben',
    chatMessage: 'Chatnachrichten',
    boxChange: 'Zargenänderungen',
  },
  done: {
    title: { one: '%{count} Eintrag hinzugefügt', other: '%{count} Einträge hinzugefügt' },
    message: 'Alles ist jetzt auf diesem Handy und wird synchronisiert, sobald du Netz hast.',
    action: 'Zu den Bienenständen',
  },
  unreadable: {
    foreign:
      'Das ist weder eine CSV-Datei noch ein Broodbook-Archiv. Wähle in deiner Tabelle „Speichern unter“ und dann „CSV UTF-8“.',
    damaged:
      'Dieses Archiv ist beschädigt oder unvollständig. Kopiere es noch einmal auf dieses Handy oder nimm einen anderen Export.',
    newer:
      'Dieses Archiv stammt aus einem neueren Broodbook. Aktualisiere die App und importiere es dann erneut.',
    tooLarge:
      'Dieses Archiv ist entpackt zu groß für die App: über %{megabytes} MB an Einträgen oder übergroße Fotos.',
  },
}
