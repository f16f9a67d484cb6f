import type { Phrases } from '../phrases'

export const sync: Phrases['sync'] = {
  title: 'Abgleich',
  syncNow: 'Jetzt abgleichen',
  howItWorks:
    'Alles wird zuerst auf diesem Handy gespeichert und von selbst gesendet, sobald Broodbook offen ist und Empfang hat.',
  standing: {
    failed: {
      one: '%{count} Änderung nicht abgeglichen',
      other: '%{count} Änderungen nicht abgeglichen',
    },
    full: 'Das Handy ist zu voll für den Abgleich',
    mismatch: 'Kein Abgleich: App oder Server braucht ein Update',
    offline: 'Offline · auf dem Handy gespeichert',
    paused: 'Abgleich pausiert, neuer Versuch folgt',
    fetching: 'Deine Einträge werden geladen · %{percent} %',
    photosStuck: 'Fotos kommen nicht durch',
    syncing: 'Abgleich läuft',
    synced: 'Alles ist abgeglichen',
  },
  waiting: 'Noch zu senden: %{what}',
  records: { one: '%{count} Eintrag', other: '%{count} Einträge' },
  photos: { one: '%{count} Foto', other: '%{count} Fotos' },
  mites: { one: '%{count} Milbe', other: '%{count} Milben' },
  lastSynced: 'Letzter Abgleich: %{day}, %{time}',
  neverSynced: 'Noch nicht abgeglichen',
  refused: {
    one: 'Der Server hat eine Änderung abgelehnt. Sie bleibt auf diesem Handy.',
    other: 'Der Server hat %{count} Änderungen abgelehnt. Sie bleiben auf diesem Handy.',
  },
  review: 'Ansehen',
  needsYou: 'Du entscheidest',
  reason: {
    changedLater: 'Nicht gelöscht: Auf einem anderen Handy wurde seither daran gearbeitet.',
    hasHives: 'Nicht gelöscht: Dort stehen noch Völker.',
    notDeleted: 'Nicht gelöscht: Der Server hat das abgelehnt.',
    apiaryGone: 'Den Bienenstand dazu gibt es nicht mehr.',
    hiveGone: 'Das Volk dazu gibt es nicht mehr.',
    queenGone: 'Die Königin dazu gibt es nicht mehr.',
    deleted: 'Hier geändert, aber auf einem anderen Handy gelöscht.',
    invalid: 'Der Server hat eine der Angaben abgelehnt.',
    overQuota:
      'Dein Konto auf dem Server ist voll, darum liegt das nur auf diesem Handy. Lösche alte Einträge oder bitte den Betreiber um mehr Platz und versuche es dann erneut.',
    parentUnsent: 'Der übergeordnete Eintrag fehlt auf dem Server.',
    other: 'Der Server hat das abgelehnt.',
  },
  retryAll: 'Alle erneut senden',
  nowhere: 'Es gibt noch kein Ziel. Lege zuerst an, wozu der Eintrag gehört.',
  fix: 'Korrigieren',
  keep: 'Behalten',
  deleteAnyway: 'Trotzdem löschen',
  saveAsNew: 'Neu anlegen',
  moveToHive: 'Anderem Volk zuordnen',
  moveToApiary: 'Anderem Stand zuordnen',
  insist: {
    title: 'Trotzdem löschen?',
    message: 'Was auf dem anderen Handy dazukam, wird mitgelöscht.',
  },
  unseen: {
    title: 'Seither ergänzt oder geändert:',
    more: { one: 'und %{count} weiterer Eintrag', other: 'und %{count} weitere Einträge' },
  },
  lostText: {
    reason:
      'Hier wurde auf zwei Handys geschrieben, und der spätere Text blieb. Dieser wurde ersetzt:',
    recordGone:
      'Dieser Text wurde durch einen späteren ersetzt, und sein Eintrag ist inzwischen gelöscht:',
    kept: 'Jetzt steht dort: %{text}',
    add: 'An die Notiz anhängen',
    use: 'Diesen Text nehmen',
    tooLong: 'In der Notiz ist dafür kein Platz. Kürze sie und versuche es erneut.',
  },
  discard: {
    action: 'Verwerfen',
    title: 'Diese Änderung verwerfen?',
    message: 'Es gibt sie nur auf diesem Handy, und sie lässt sich nicht zurückholen.',
    withOthers: {
      one: 'Der Eintrag dazu wird mitverworfen. Das lässt sich nicht rückgängig machen.',
      other:
        'Die %{count} Einträge dazu werden mitverworfen. Das lässt sich nicht rückgängig machen.',
    },
  },
  photo: {
    title: 'Foto',
    reason: 'Der Server hat es abgelehnt, darum liegt es nur auf diesem Handy.',
    keep: 'Nicht senden',
    tooLarge:
      'Der Server weist Fotos als zu groß ab. Bitte den Betreiber, größere Uploads zu erlauben. Sie bleiben auf diesem Handy.',
    serverFails:
      'Der Server kann gerade keine Fotos annehmen. Sie bleiben auf diesem Handy, und Broodbook versucht es weiter.',
    weakSignal:
      'Fotos brauchen vielleicht besseren Empfang. Sie bleiben auf diesem Handy, und Broodbook versucht es weiter.',
  },
  draft: {
    title: '%{title} (Entwurf)',
    moved: 'Der Entwurf ist verschoben. Öffne hier sein Formular, um ihn abzuschließen.',
    occupied:
      'Nicht verschoben: Dort wartet schon ein solcher Entwurf. Schließe ihn erst ab oder verwirf ihn.',
  },
  secondQueen: {
    title: 'Dieses Volk hat schon eine Königin',
    replaces: 'Seine Königin von %{year} gilt dann als ersetzt.',
    joinsPast: 'Seine Königin von %{year} kam später und bleibt. Diese hier gilt dann als ersetzt.',
    action: 'Zuordnen',
  },
}
