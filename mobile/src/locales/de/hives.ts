import type { Phrases } from '../phrases'

export const hives: Phrases['hives'] = {
  several: {
    title: 'Mehrere auf einmal anlegen',
    count: 'Anzahl der Völker',
    names: 'Legt %{first} bis %{last} an.',
    taken: 'An diesem Stand schon vergeben: %{names}',
  },
  add: 'Volk anlegen',
  new: 'Neues Volk',
  edit: 'Volk bearbeiten',
  setFlag: 'Markieren',
  search: 'Suchen',
  searchByName: 'Nach Namen suchen',
  all: 'Alle %{count}',
  needAttention: 'Brauchen dich %{count}',
  needsAttention: 'Braucht dich',
  queenNotRecorded: 'Königin nicht eingetragen',
  sort: { name: 'Nach Name', lastInspection: 'Nach Durchsicht' },
  tab: {
    timeline: 'Verlauf',
    queen: 'Königin & Volk',
    monitoring: 'Messwerte',
    tasks: 'Aufgaben',
  },
  recordTreatment: 'Behandlung eintragen',
  reason: {
    queenless: 'Das Volk hat keine Königin',
    chargedCells: 'Weiselzellen am %{date}',
    mayHaveSwarmed:
      'Vielleicht geschwärmt: Am %{date} zeigte die Waage plötzlich %{weight} weniger',
    overdueTask: 'Eine Aufgabe ist überfällig',
    inspectionDue: 'Seit %{count} Tagen keine Durchsicht',
    foulbrood:
      'Faulbrutverdacht am %{date}. Melde ihn dem Veterinäramt und bringe weder Bienen noch Waben oder Geräte hin oder weg.',
    planOverdue:
      'Seit %{date} (%{days} Tage) keine Stifte eingetragen. Eine Weiselprobe zeigt, ob eine Königin da ist.',
    readTestFrame: 'Weiselprobe auswerten: Weiselzellen darauf heißen, dass keine Königin da ist',
    noQueenYet: 'Noch keine neue Königin eingetragen',
    cells: {
      open: 'Offene Weiselzellen am %{date}: Ein Schwarm geht etwa ab, wenn die erste verdeckelt wird',
      sealed:
        'Verdeckelte Weiselzellen am %{date}: Der Schwarm kann schon weg sein, also nicht alle brechen',
    },
    lowStores: { one: '%{count} Futterwabe am %{date}', other: '%{count} Futterwaben am %{date}' },
    tooManyMites: {
      varroaCount: '%{value} Milben pro Tag am %{date}, über der Monatsgrenze von %{limit}',
      miteWash: '%{value} Befall am %{date}, über der Monatsgrenze von %{limit}',
    },
    unknownFeed: 'das Futter seither ist nicht als Sirup, Futterteig oder Honig eingetragen',
    noEggs: 'Keine Stifte am %{first} und am %{date}',
  },
  empty: {
    title: 'Noch keine Völker',
    message: 'Lege ein Volk an. Hier siehst du dann, wo du gebraucht wirst.',
  },
  noMatch: {
    title: 'Kein Volk passt',
    message: 'Zu dieser Suche oder diesen Filtern gibt es nichts.',
    action: 'Alle Völker zeigen',
  },
  filter: {
    title: 'Filter',
    allApiaries: 'Alle Stände',
    flag: 'Markierung',
    notInspected: 'Ohne Durchsicht seit mehr als (Tage)',
    overdueTask: 'Mit überfälliger Aufgabe',
    clear: 'Zurücksetzen',
    active: { one: '%{count} Filter', other: '%{count} Filter' },
    show: { one: '%{count} Volk zeigen', other: '%{count} Völker zeigen' },
  },
  form: {
    name: 'Name',
    type: 'Beutentyp',
    origin: 'Herkunft des Volkes',
    established: 'Gegründet am',
    status: 'Status',
    needsQueen:
      'Die letzte Königin ist nicht mehr da. Wähle Weisellos und trage unter Königin & Volk eine neue ein.',
    when: 'Wann',
    ofFirstColony: 'des ersten Volkes',
    undoMove: 'Von dort kam es. Nimm das letzte Umstellen im Verlauf zurück.',
    undoMerge: 'Nimm zuerst die Vereinigung im Verlauf zurück.',
  },
  delete: {
    action: 'Volk löschen',
    title: '%{name} löschen?',
    message:
      'Durchsichten, Ereignisse, Königinnen, Milbenzählungen, Aufgaben und Fotos werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
  },
  keep: {
    title: 'Bestandsbuch erhalten?',
    dead: 'Als eingegangen führen',
    sold: 'Als verkauft führen',
    delete: 'Trotzdem löschen',
    message: {
      one: 'Dieses Volk hat eine Behandlung aus den letzten fünf Jahren, die du womöglich nachweisen musst. Ein eingegangenes oder verkauftes Volk behält seinen Verlauf und zählt nicht mehr mit.',
      other:
        'Dieses Volk hat %{count} Behandlungen aus den letzten fünf Jahren, die du womöglich nachweisen musst. Ein eingegangenes oder verkauftes Volk behält seinen Verlauf und zählt nicht mehr mit.',
    },
  },
  correction: 'Eine Korrektur',
  moved: {
    question: 'Warum ein anderer Stand?',
    change: 'Umgestellt',
  },
  renamed: {
    question: 'Warum ein anderer Name?',
    change: 'Umbenannt',
  },
  revive: {
    question: 'Ein Irrtum oder neue Bienen?',
    mistake: 'Ein Irrtum',
    newBees: 'Neue Bienen',
  },
  remedy: {
    clear: 'Verdacht aufheben',
    flag: 'Markierung ändern',
    inspect: 'Jetzt durchsehen',
    plan: 'Neue Königin planen',
    split: 'Volk teilen',
    feed: 'Fütterung eintragen',
    testFrame: 'Weiselprobe planen',
    task: 'Aufgabe öffnen',
  },
  giveTestFrame: 'Weiselprobe machen',
  clear: {
    title: 'Faulbrutverdacht aufheben?',
    message:
      'Erst wenn das Veterinäramt oder eine Probe Entwarnung gegeben hat. Der Befund bleibt in der Durchsicht.',
  },
}
