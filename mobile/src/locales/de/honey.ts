import type { Phrases } from '../phrases'

export const honey: Phrases['honey'] = {
  take: {
    title: 'Honig entnehmen',
    weighLater: 'Noch kein Gewicht? Später wiegen',
    supers: 'Honigräume',
    frames: 'Einzelne Waben',
    when: 'Wann',
    nothing: 'Gib Honigräume oder Waben an',
    how: 'Ein Gewicht brauchst du nicht. Lege nach dem Schleudern im Honigbuch ein Los an.',
    fromEach: 'Von jedem Volk',
    openLot: 'Los öffnen',
    makeLot: 'Los anlegen',
    delete: {
      action: 'Eintrag löschen',
      title: 'Diesen Eintrag löschen?',
      message: 'Das lässt sich nicht rückgängig machen.',
      inLot:
        'Das Los behält sein Gewicht, das sich dann auf den Rest des Loses verteilt. Das lässt sich nicht rückgängig machen.',
    },
  },
  book: {
    newLot: 'Neues Los',
    waiting: {
      one: 'Honig von %{count} Volk ist noch nicht gewogen.',
      other: 'Honig von %{count} Völkern ist noch nicht gewogen.',
    },
    inLots: 'In Losen',
    empty: {
      title: 'Noch kein Honig',
      message:
        'Trage bei einem Volk eine Ernte ein. Danach kannst du Ernten zu einem Los zusammenfassen.',
      action: 'Volk wählen',
    },
  },
  lot: {
    edit: 'Los bearbeiten',
    members: 'Honig in diesem Los',
    noneChosen: 'Nichts gewählt',
    chooseNone: 'Alle abwählen',
    someChosen: { one: '%{count} gewählt', other: '%{count} gewählt' },
    noMatch: 'Unter diesem Namen gibt es keinen Honig für das Los.',
    showHives: 'Völker am Stand %{apiary} zeigen',
    hideHives: 'Völker am Stand %{apiary} verbergen',
    noneLoose: 'Dein ganzer Honig ist schon in Losen. Trage zuerst eine Ernte ein.',
    chooseHoney: 'Wähle den Honig, der in dieses Los kam',
    number: 'Losnummer',
    numberTaken: 'Ein anderes Los hat diese Nummer',
    weight: 'Gewicht',
    weightHint: 'des ganzen Loses',
    harvestsWeighed: 'Seine Ernten wogen %{amount}.',
    giveToOthers: 'Den Teil den anderen Völkern geben',
    framesPerSuper: 'Waben je Honigraum',
    extractedOn: 'Geschleudert am',
    beforeTake: 'Ein Teil des Honigs wurde erst danach entnommen',
    variety: 'Sorte',
    water: 'Wassergehalt',
    bestBefore: 'Mindestens haltbar bis',
    inTwoYears: 'Zwei Jahre ab dem Schleudern',
    beforeExtraction: 'Das liegt vor dem Schleudern',
    sources: 'Herkunft',
    estimates:
      '≈ steht für eine Schätzung: Das Gewicht ist nach der entnommenen Menge auf die Völker verteilt.',
    treatments: 'Behandlungen im Jahr davor',
    noTreatments: 'Für diese Völker ist keine eingetragen.',
    delete: {
      action: 'Los löschen',
      title: 'Los %{number} löschen?',
      message:
        'Sein Gewicht wird mitgelöscht. Die Völker behalten ihre Einträge, die in ein anderes Los können.',
    },
  },
  warning: {
    withdrawal: 'Während einer Behandlung oder ihrer Wartezeit entnommen: %{names}.',
    mayFerment: 'Honig mit mehr als 18 % Wasser kann gären.',
    onlyHeather:
      'Dieser Honig kann gären und liegt über dem EU-Grenzwert von 20 % Wasser. Nur Heidehonig darf 23 % haben.',
    tooWet:
      'Dieser Honig kann gären und liegt sogar über dem EU-Grenzwert für Heidehonig von 23 % Wasser.',
    empty:
      'Sein Honig wurde gelöscht oder ist in einem anderen Los, daher zählt sein Gewicht in keiner Summe. Wähle den Honig neu oder lösche das Los.',
    hiveDeleted:
      'Es enthält Honig eines gelöschten Volkes. Dieser Teil zählt in keiner Summe, und die Behandlungen des Volkes sind nicht mehr bekannt.',
    tooLight:
      'Das Los wiegt nicht mehr als seine gewogenen Ernten. Für die anderen Völker bleibt so nichts.',
    takenLater: 'Ein Teil des Honigs ist nach dem Schleudern datiert.',
    numberTaken:
      'Ein anderes Los hat diese Nummer. Sind beide dieselbe Schleuderung, lösche eines.',
  },
}
