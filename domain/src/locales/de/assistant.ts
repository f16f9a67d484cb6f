import type { Phrases } from '../phrases'

export const assistant: Phrases['assistant'] = {
  quoted: '„%{text}“',
  times: { one: '%{date}', other: '%{count}-mal, zuletzt am %{date}' },
  moreNames: '%{names} und %{count} mehr',
  moreLines: 'Und %{count} mehr. Nenne einen Bienenstand, um den Rest zu sehen.',
  period: {
    any: 'insgesamt',
    from: 'seit dem %{from}',
    to: 'bis zum %{to}',
    on: 'am %{from}',
    between: 'vom %{from} bis zum %{to}',
  },
  basis: {
    lookedUp: 'Nachgeschlagen: %{what} · %{where} · Einträge seit dem %{date}.',
    everywhere: 'alle Völker',
    leftOut: {
      one: '%{count} Eintrag hatte keinen Platz und wurde ausgelassen. Nenne ein Volk oder einen Bienenstand, um weiter zurückzuschauen.',
      other:
        '%{count} Einträge hatten keinen Platz und wurden ausgelassen. Nenne ein Volk oder einen Bienenstand, um weiter zurückzuschauen.',
    },
    nothing: 'Es wurde nichts nachgeschlagen.',
    given: '%{given} von %{count} Einträgen, die neuesten zuerst',
    byModel: 'Das hat ein Sprachmodell geschrieben: Prüfe die genannten Einträge.',
  },
  source: {
    inspections: 'Durchsichten',
    overview: 'Markierungen, Königinnen, Durchsichten und Aufgaben',
    tasks: 'offene Aufgaben',
    counts: 'Milbenzählungen',
    treatments: 'Behandlungen',
    harvests: 'Ernten',
    feedings: 'Fütterungen',
    queens: 'aktuelle Königinnen',
    weights: 'Waagen und Durchsichten mit Gewicht',
    notes: 'Notizen, Krankheitszeichen und Mittel',
  },
  decline: {
    unclear:
      'Ich bin nicht sicher, was du meinst, und habe deshalb keinen passenden Eintrag. Versuche eine dieser Fragen:',
    noRecord: 'Ich habe keinen passenden Eintrag gefunden.',
    unknownName:
      'Ich habe kein Volk und keinen Bienenstand namens „%{name}“ gefunden, also auch keinen passenden Eintrag.',
    dose: 'Ich nenne keine Dosierungen. Halte dich an die Packungsbeilage oder frage deine Tierarztpraxis. Was du früher gegeben hast, steht im Verlauf des Volkes.',
    advice:
      'Ich berichte nur, was in deinen Einträgen steht, und gebe keinen Rat. Versuche eine dieser Fragen:',
  },
  gap: {
    earlier: 'Einträge vor dem %{date} wurden nicht angesehen.',
    queenNotChecked:
      'Nicht gezählt, weil nicht jedes Mal nach der Königin gesehen wurde: %{names}.',
    tooFewInspections: 'Zu wenige Durchsichten seit dem %{date}: %{names}.',
    swarmNotChecked: 'Schwarmstimmung wurde nicht geprüft: %{names}.',
    noInspection: 'Keine Durchsicht seit dem %{date}: %{names}.',
    noCount: 'Keine Milbenzählung seit dem %{date}: %{names}.',
    noQueen: 'Keine aktuelle Königin gefunden: %{names}.',
    notWeighed: 'Keine zwei Gewichte zum Vergleichen: %{names}.',
  },
  queenNotSeen: {
    ask: 'Bei welchen Völkern wurde in den letzten zwei Durchsichten keine Königin gesehen?',
    heading: {
      one: 'Königin bei der letzten Durchsicht nicht gesehen:',
      other: 'Königin bei den letzten %{count} Durchsichten nicht gesehen:',
    },
    none: {
      one: 'Kein passender Eintrag: Ich habe kein Volk mit „Königin nicht gesehen“ bei der letzten Durchsicht gefunden.',
      other:
        'Kein passender Eintrag: Ich habe kein Volk mit „Königin nicht gesehen“ bei jeder der letzten %{count} Durchsichten gefunden.',
    },
  },
  lastVisit: {
    ask: 'Was war bei der letzten Durchsicht?',
    heading: 'Die letzte Durchsicht:',
    none: 'Ich habe keine Durchsicht gefunden.',
    blank: 'nichts notiert',
  },
  swarmSigns: {
    ask: 'Welche Völker sind in Schwarmstimmung?',
    heading: 'Schwarmzeichen bei der letzten Durchsicht:',
    none: 'Ich habe bei der letzten Durchsicht keine eingetragenen Schwarmzeichen gefunden.',
  },
  attention: {
    ask: 'Welche Völker brauchen Aufmerksamkeit?',
    heading: 'Diese brauchen Aufmerksamkeit:',
    none: 'Ich habe nichts gefunden, was Aufmerksamkeit braucht.',
    lastInspected: '%{reason} (durchgesehen am %{date})',
  },
  queenless: {
    heading: 'Diese sind weisellos:',
    none: 'Ich habe kein Volk gefunden, das als weisellos eingetragen ist.',
  },
  inspectionDue: {
    heading: 'Durchsicht fällig, nach mehr als %{count} Tagen:',
    none: 'Ich habe kein Volk mit fälliger Durchsicht gefunden.',
  },
  tasksDue: {
    ask: 'Welche Aufgaben sind diese Woche fällig?',
    heading: 'Offene Aufgaben %{period}:',
    none: 'Ich habe %{period} keine offene Aufgabe gefunden.',
    late: 'überfällig',
  },
  tasksOverdue: {
    heading: 'Überfällige Aufgaben:',
    none: 'Ich habe keine überfällige Aufgabe gefunden.',
  },
  miteLoad: {
    ask: 'Wie stark ist der Milbenbefall?',
    heading: 'Die letzten Milbenzählungen, die höchste zuerst:',
    none: 'Ich habe keine Milbenzählung gefunden.',
  },
  highMites: {
    heading: 'Bei der letzten Milbenzählung hoch oder über der Monatsgrenze:',
    none: 'Ich habe kein Volk gefunden, dessen letzte Milbenzählung hoch ist.',
  },
  treatments: {
    passes: '%{given} von %{passes} Durchgängen erfolgt',
    heading: 'Behandlungen mit Beginn %{period}:',
    none: 'Ich habe keine Behandlung mit Beginn %{period} gefunden.',
  },
  withdrawal: {
    ask: 'Welche Völker sind in Behandlung oder Wartezeit?',
    heading: 'Heute in Behandlung oder Wartezeit:',
    none: 'Ich habe keine Behandlung oder Wartezeit gefunden, die heute läuft.',
    through: 'Wartezeit bis einschließlich %{date}',
    notRecorded: 'Wartezeit nicht eingetragen',
  },
  harvest: {
    ask: 'Wie viel Honig habe ich in den letzten 12 Monaten geerntet?',
    heading: '%{weight} Honig %{period} geerntet:',
    none: 'Ich habe keine Ernte %{period} gefunden.',
  },
  feed: {
    ask: 'Wie viel habe ich in den letzten 12 Monaten gefüttert?',
    heading: '%{weight} Futter aller Art %{period} gegeben:',
    none: 'Ich habe keine Fütterung %{period} gefunden.',
  },
  queenAges: {
    ask: 'Welche Königinnen sind am ältesten?',
    heading: 'Aktuelle Königinnen, die älteste zuerst:',
    none: 'Ich habe keine eingetragene Königin gefunden.',
    year: 'Königin von %{year}',
  },
  weightChange: {
    ask: 'Wie hat sich das Gewicht in den letzten 30 Tagen verändert?',
    heading: 'Gewichtsänderung %{period}:',
    none: 'Ich habe %{period} keine zwei Gewichte zum Vergleichen gefunden.',
    scale: 'auf der Waage, ohne plötzliche Sprünge',
    byHand: 'zwischen Durchsichten',
  },
  weightGain: {
    heading: 'Gewichtszunahme %{period}, die größte zuerst:',
    none: 'Ich habe %{period} keine Gewichtszunahme gefunden.',
  },
  weightLoss: {
    heading: 'Gewichtsverlust %{period}, der größte zuerst:',
    none: 'Ich habe %{period} keinen Gewichtsverlust gefunden.',
  },
  notes: {
    heading: 'Notizen mit %{sought}:',
    none: 'Kein passender Eintrag: Ich habe keine Notiz mit %{sought} gefunden.',
  },
}
