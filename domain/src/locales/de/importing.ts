import type { Phrases } from '../phrases'

export const importing: Phrases['importing'] = {
  refusal: {
    tooLarge:
      'Diese Datei ist zu groß. Teile sie in Dateien mit höchstens %{megabytes} MB und %{count} Zeilen.',
    noRows:
      'Diese Datei hat keine Zeilen zum Importieren. Sie braucht eine Zeile mit Spaltennamen und darunter die Einträge.',
    noHeader:
      'Die Spalten haben keine Namen. Füge über Zeile %{line} eine Zeile mit Namen wie Volk und Datum ein.',
    badQuotes:
      'In Zeile %{line} ist ein Anführungszeichen nicht richtig geschlossen. Korrigiere es und speichere die Datei neu.',
    workbookTooLarge:
      'Diese Arbeitsmappe ist zu groß. Sie darf entpackt höchstens %{unpacked} MB haben, mit %{count} Zeilen je Blatt. Speichere die nötigen Blätter als eigene Dateien.',
    damagedWorkbook:
      'Diese Arbeitsmappe ist beschädigt. Öffne sie in deiner Tabellenkalkulation und speichere sie neu als .xlsx oder CSV.',
    notText:
      'Diese Datei ist weder Text noch eine .xlsx-Arbeitsmappe. Wähle in deiner Tabelle „Speichern unter“ und dann „.xlsx“ oder „CSV UTF-8“, ohne Passwort.',
    datesAcross:
      'In dieser Tabelle stehen die Tage oben nebeneinander. Gib jedem Eintrag eine eigene Zeile, mit seinem Tag in einer Spalte namens Datum.',
    sideBySide:
      'In Zeile %{line} beginnen mehrere Tabellen nebeneinander. Setze sie untereinander.',
    scaleReadings:
      'Das sind Messwerte einer Stockwaage oder eines Sensors, keine Einträge. Um die Werte einer Waage zu sehen, verbinde sie in den Optionen unter „Waagen und Sensoren“.',
  },
  cause: {
    empty: '%{column} ist leer.',
    notNumber: '%{column}: „%{text}“ ist keine Zahl.',
    notWhole: '%{column}: „%{text}“ ist keine ganze Zahl.',
    notDate: '%{column}: „%{text}“ ist kein Datum mit Tag, Monat und Jahr.',
    notTime: '%{column}: „%{text}“ ist keine Uhrzeit wie 14:30.',
    unknownWord: '%{column}: „%{text}“ ist nichts davon: %{choices}.',
    tooBig: '%{column}: „%{text}“ ist mehr als %{count}%{unit}.',
    tooSmall: '%{column}: „%{text}“ ist weniger als %{count}%{unit}.',
    tooLong: '%{column} hat mehr als %{count} Zeichen.',
    needsSyrup: '%{column}: Für Liter muss als Futter ein Sirup mit Verhältnis stehen, etwa 3:2.',
    severalHives:
      '%{column}: Mehrere Völker heißen „%{text}“. Gib den Bienenstand an oder benenne eines um.',
    extraCells:
      'Diese Zeile hat mehr Zellen als Spalten. Setze einen Wert, der das Trennzeichen enthält, in Anführungszeichen.',
    unread: '%{column}: „%{text}“ lässt sich nicht lesen.',
    disagrees: '%{column}: „%{text}“ passt nicht zum Rest der Zeile.',
    future: '%{column}: „%{text}“ liegt in der Zukunft.',
    noHives:
      'Diese Zeile gilt für alle Völker eines Standes, der keine hat. Lege erst seine Völker an oder nenne ein Volk.',
    listedTwice: '„%{text}“ steht zweimal in der Liste.',
    becomesNote: 'Ohne „%{column}“ wird diese Zeile zur Notiz.',
    differs: '%{column}: In der Datei steht „%{text}“. Dein Eintrag behält, was er hat.',
    attachment:
      '„%{text}“ wird nicht importiert, denn die App speichert keine Dokumente oder Tonaufnahmen. Bewahre dafür die Zip-Datei auf.',
    noPhoto: 'Das Foto „%{text}“ liegt nicht als JPEG, PNG oder WebP in der Zip-Datei.',
    appsOwn:
      'Einstellungen, Materiallisten, Warnungen und Punktzahlen der App werden nicht importiert.',
    noRecord: '„%{text}“ gilt als Überschrift oder Summe.',
  },
  ask: {
    unit: 'In welcher Einheit steht „%{column}“?',
    dates: 'Welches Datum ist „%{text}“ in Zeile %{line}?',
    numbers: 'Welche Zahl ist „%{text}“ in Zeile %{line}?',
    sheets: 'Welche Blätter möchtest du?',
    kind: 'Was steht in den Zeilen?',
    column: 'Spalte „%{column}“',
    noHive: 'Zu welchem Volk gehören die Zeilen?',
    hive: 'Name des Volkes',
    noDate: 'Von welchem Tag sind die Zeilen?',
    day: 'Tag aller Zeilen',
    apiary: 'Bienenstand für Zeilen ohne Angabe',
    empty: 'Was bedeutet ein leeres Feld unter „%{column}“?',
    hives: 'Welche Völker meint „%{text}“?',
    amounts: 'Wofür gilt die Menge in einer Zeile mit mehreren Völkern?',
    visits: 'Was sind Zeilen mit gleichem Volk und gleicher Zeit?',
    year: 'In welchem Jahr liegt „%{text}“?',
    newYear: 'In Zeile %{line} beginnen die Daten von vorn. In welchem Jahr?',
    scale: 'Wie läuft die Skala von „%{column}“?',
    word: 'Was bedeutet „%{text}“ unter „%{column}“?',
    gallon: 'Welche Gallonen oder Quarts sind gemeint?',
    syrup: 'Welcher Sirup ist „%{text}“?',
    unnamedSyrup: 'Welcher Sirup ist es, wenn kein Futter genannt ist?',
    days: 'Wie viele Tage lagen die Einlagen?',
    bees: 'Wie viele Bienen hatte eine Probe?',
    status: 'Was ist ein Volk mit dem Status „%{text}“?',
    strength: 'Was ist „Strength“ am Stand %{text}?',
    queenOrigin: 'Herkunft der Königinnen ohne Angabe',
  },
  codePage: {
    ask: 'Welche Schreibweise stimmt?',
    hint: 'Wenn keine stimmt, speichere die Datei als „CSV UTF-8“ oder „.xlsx“.',
    'windows-1252': 'Westeuropäisch',
    'windows-1250': 'Mitteleuropäisch',
    'windows-1251': 'Kyrillisch',
    'windows-1253': 'Griechisch',
    'windows-1254': 'Türkisch',
    'windows-1257': 'Baltisch',
  },
  line: 'Zeile %{line}',
  strength: { counted: 'Besetzte Wabengassen', rated: 'Eine Bewertung: in die Notiz' },
  use: {
    kept: 'In die Notiz',
    ignored: 'Weglassen',
  },
  order: {
    dayFirst: '%{date} (Tag zuerst)',
    monthFirst: '%{date} (Monat zuerst)',
    yearFirst: '%{date} (Jahr zuerst)',
  },
  scale: {
    broodPattern: {
      worst: 'lückig',
      best: 'geschlossen',
    },
    temperament: {
      worst: 'stechlustig',
      best: 'sanft',
    },
  },
  gallon: {
    us: 'US-amerikanische',
    imperial: 'Britische',
  },
  sameTime: {
    ask: {
      one: '%{count} Zeile hat Volk und Zeit eines früher importierten Eintrags.',
      other: '%{count} Zeilen haben Volk und Zeit früher importierter Einträge.',
    },
    fill: 'Derselbe Eintrag: leere Felder füllen',
    add: 'Als neuen Eintrag hinzufügen',
  },
  inColumn: 'Wie in Spalte „%{column}“',
  oneHive: 'Alle zu einem Volk',
  oneDay: 'Alle von einem Tag',
  wholeApiary: 'Alle Völker des Standes',
  severalHives: {
    one: '%{count} Volk',
    other: '%{count} Völker',
  },
  oneName: 'Ein Volk dieses Namens',
  byHiveName: 'Volk am Namen erkennen',
  above: 'Wie darüber',
  nothing: 'Nicht bekannt',
  forEach: 'Je Volk',
  forAll: 'Für alle zusammen',
  oneVisit: 'Eine Durchsicht',
  severalVisits: 'Je eine Durchsicht',
  yearAbove: 'Wie das letzte volle Datum darüber',
  nextYear: 'Im Jahr darauf',
  sameYear: 'Im selben Jahr',
  otherUnit: 'Andere: in die Notiz',
  unknownSyrup: 'Nicht bekannt: als Notiz behalten',
  unnamed: 'Spalte %{number}',
  fromLine: '%{name}, ab Zeile %{line}',
  strays: 'Importierte Völker',
}
