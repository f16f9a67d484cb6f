import type { Phrases } from '../phrases'

export const importing: Phrases['importing'] = {
  title: 'Importieren',
  intro:
    'Nimm deine bisherigen Aufzeichnungen mit. Du siehst, was hinzukommt, bevor etwas gespeichert wird.',
  sheet: {
    title: 'Eine Tabelle',
    detail:
      'Eine .xlsx-Arbeitsmappe oder CSV-Datei mit Durchsichten, Behandlungen, Milbenzählungen, Königinnen oder anderen Einträgen, mit Spaltennamen wie Volk und Datum',
  },
  otherApp: {
    title: 'Der Export einer anderen App',
    detail: 'Die Zip-Datei von hive-pal oder Openbeehive, samt Fotos',
  },
  archive: {
    title: 'Ein Broodbook-Archiv',
    detail:
      'Die Zip-Datei eines Exports. Sie holt zurück, was fehlt, und lässt den Rest, wie er ist',
  },
  choose: 'Datei wählen',
  another: 'Weitere Datei importieren',
  waiting: 'Die Datei lässt eine Frage offen. Beantworte sie, um zu sehen, was hinzukommt.',
  strays: 'Importierte Völker',
  willAdd: 'Kommt hinzu',
  nothingNew: 'Nichts Neues',
  newHives: 'Neue Völker',
  newApiaries: 'Neue Bienenstände',
  alreadyThere: { title: 'Schon vorhanden', detail: 'Daran ändert sich nichts' },
  first: 'Die ersten Einträge',
  check: {
    title: 'Bitte prüfen',
    confirm: 'Das stimmt so',
    open: {
      one: '%{count} Antwort zu prüfen',
      other: '%{count} Antworten zu prüfen',
    },
  },
  topic: {
    title: 'So wird die Datei gelesen',
    file: 'Zeilen, Datum und Einheiten',
    columns: 'Spalten',
    words: 'Wörter und Skalen',
  },
  knownHive: 'Oder eines deiner Völker',
  filled: {
    title: 'Schon importiert',
    detail: 'Nur ihre leeren Felder werden gefüllt',
  },
  outcome: {
    leftOut: 'Ausgelassene Zeilen',
    notTaken: 'Bei dir anders eingetragen',
    inNote: 'In der Notiz behalten',
    passedOver: 'Übergangen',
  },
  leftOutAdvice: 'Korrigiere die Datei und importiere sie erneut. Nichts kommt doppelt hinzu.',
  addRecords: {
    one: '%{count} Eintrag importieren',
    other: '%{count} Einträge importieren',
  },
  earlier: {
    title: 'Frühere Importe',
    unnamed: 'Importierte Datei',
    records: {
      one: '%{count} Eintrag',
      other: '%{count} Einträge',
    },
  },
  undo: {
    action: 'Import rückgängig machen',
    title: 'Import rückgängig machen?',
    confirm: 'Rückgängig machen',
    removes: {
      one: '%{count} Eintrag wird gelöscht, samt späteren Änderungen daran.',
      other: '%{count} Einträge werden gelöscht, samt späteren Änderungen daran.',
    },
    places: 'Darunter: %{names}.',
    empties: {
      one: 'Was er ergänzt hat, wird aus %{count} Eintrag entfernt.',
      other: 'Was er ergänzt hat, wird aus %{count} Einträgen entfernt.',
    },
    keeps: 'Wegen anderer Einträge bleiben: %{names}.',
    busy: 'Import wird rückgängig gemacht…',
    done: 'Der Import ist rückgängig gemacht.',
  },
  add: 'Importieren',
  restore: 'Wiederherstellen',
  adding: 'Wird hinzugefügt…',
  nothingAdded: 'Es wurde nichts hinzugefügt.',
  neverSynced:
    'Der erste Abgleich dieses Handys ist noch nicht fertig. Sind diese Einträge schon in deinem Konto, warte ab, sonst hast du sie doppelt.',
  keeperDetails: 'Deine Angaben fürs Bestandsbuch',
  photos: 'Fotos',
  namesakes: {
    ask: 'Bei dir gibt es schon %{names}. Sind die im Archiv dieselben?',
    same: 'Ja, zusammenführen',
    apart: 'Nein, beide behalten',
    means: {
      same: 'Gleichnamige Völker werden zu einem, mit den Einträgen von beiden. Das lässt sich nicht rückgängig machen.',
      apart: 'Die aus dem Archiv bekommen eine Zahl hinter dem Namen.',
    },
  },
  damagedPhotos: {
    one: '%{count} Foto in der Datei ist beschädigt oder zu groß und wurde ausgelassen.',
    other: '%{count} Fotos in der Datei sind beschädigt oder zu groß und wurden ausgelassen.',
  },
  type: {
    apiary: 'Bienenstände',
    hive: 'Völker',
    queen: 'Königinnen',
    queenObservation: 'Beobachtungen zu Königinnen',
    inspection: 'Durchsichten',
    event: 'Ereignisse',
    varroaCount: 'Milbenzählungen',
    miteWash: 'Bienenproben',
    weighing: 'Wägungen',
    queenPlan: 'Königinnenpläne',
    task: 'Aufgaben',
    chatMessage: 'Chatnachrichten',
    boxChange: 'Zargenänderungen',
    honeyLot: 'Honiglose',
    honeyTake: 'Honigentnahmen',
    apiaryNote: 'Standnotizen',
  },
  done: {
    title: { one: '%{count} Eintrag importiert', other: '%{count} Einträge importiert' },
    message: 'Alles ist jetzt auf diesem Handy und wird abgeglichen, sobald du Empfang hast.',
    action: 'Zu den Bienenständen',
  },
  unreadable: {
    foreign:
      'Das ist weder eine Arbeitsmappe noch ein Export von Broodbook, hive-pal oder Openbeehive. Wähle in deiner Tabelle „Speichern unter“ und dann „.xlsx“ oder „CSV UTF-8“.',
    damaged:
      'Dieses Archiv ist beschädigt oder unvollständig. Kopiere es noch einmal auf dieses Handy oder nimm einen anderen Export.',
    newer:
      'Dieses Archiv stammt aus einem neueren Broodbook. Aktualisiere die App und importiere es dann erneut.',
    tooLarge:
      'Dieses Archiv ist entpackt zu groß für die App: über %{megabytes} MB an Einträgen oder übergroße Fotos.',
  },
}
