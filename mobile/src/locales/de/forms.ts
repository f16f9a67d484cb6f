export const forms = {
  draft: {
    restored: 'Dein angefangener Eintrag ist wieder da.',
    from: 'Dieser angefangene Eintrag gilt für den %{date} (%{ago}).',
    left: 'Diesen Eintrag hast du am %{date} angefangen (%{ago}).',
    carryOn: 'Weiter ausfüllen',
    startAfresh: 'Neu anfangen',
    saveFor: 'Für den %{date} speichern',
  },
  higherNumber: 'Oder die Zahl eingeben',
  whichNumber: 'Was meinst du?',
  unusual: {
    title: '%{label}: %{amount}?',
    message: 'Das ist weit mehr als üblich.',
    save: 'Trotzdem speichern',
    correct: 'Korrigieren',
  },
  search: {
    label: 'Nach Namen suchen',
    more: 'Den Rest (%{count}) findest du über die Suche.',
  },
}
