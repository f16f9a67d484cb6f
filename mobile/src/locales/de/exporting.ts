import type { Phrases } from '../phrases'

export const exporting: Phrases['exporting'] = {
  title: 'Alles exportieren',
  intro:
    'Dein ganzes Stockbuch kommt in eine Zip-Datei, die du aufbewahren kannst, wo du willst. Das geht ohne Empfang.',
  sheets: {
    title: 'Tabellen',
    detail: 'Eine CSV-Datei für jede Art von Eintrag und für die Messwerte deiner Waagen',
  },
  backup: {
    title: 'Eine Sicherungskopie',
    detail: 'Importiere die Zip-Datei, um Gelöschtes zurückzuholen oder ein neues Konto zu füllen',
  },
  withPhotos: {
    title: 'Mit Fotos',
    detail: 'Macht die Datei viel größer. Fotos anderer Handys brauchen Empfang',
  },
  export: 'Exportieren und teilen',
  fetching: 'Fotos laden…',
  skip: 'Überspringen',
  packing: 'Wird gepackt…',
  records: { one: '%{count} Eintrag', other: '%{count} Einträge' },
  photos: { one: '%{count} Foto', other: '%{count} Fotos' },
  done: 'Das Archiv enthält %{records} und %{photos}.',
  missing:
    'Fotos dieser Einträge ließen sich nicht laden. Gleiche das Handy ab, das sie aufgenommen hat, und exportiere dann noch einmal mit Empfang.',
  leftOut: { one: '%{count} Foto fehlt', other: '%{count} Fotos fehlen' },
}
