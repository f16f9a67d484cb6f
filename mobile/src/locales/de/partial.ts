import type { Phrases } from '../phrases'

export const partial: Phrases['partial'] = {
  unfetched: {
    line: 'Ein Teil deiner Einträge fehlt noch auf diesem Handy.',
    title: 'Es sind noch nicht alle Einträge da',
    message: 'Der Rest kommt von selbst, solange Broodbook offen ist und Empfang hat.',
  },
  newer: {
    line: 'Aktualisiere Broodbook, um alle Einträge zu sehen.',
    title: 'Aktualisiere Broodbook',
    message:
      'Eine neuere Version hat Einträge geschrieben, die diese nicht ganz lesen kann. Sie sind sicher und erscheinen nach dem Update.',
  },
  caveat: 'Dies umfasst nur einen Teil des Stockbuchs. Es können Einträge fehlen.',
  archive:
    'Dieses Archiv stammt von einem Handy, das nur einen Teil der Einträge hatte. Darin können Einträge fehlen.',
  newerSetting:
    'Aktualisiere Broodbook, um eine Einstellung aus einer neueren Version zu nutzen. Bis dahin gelten auf diesem Handy die Einstellungen unten.',
  inFileName: 'unvollstaendig',
  noImport:
    'Für den Import müssen alle Einträge auf diesem Handy sein, sonst könnten welche doppelt entstehen.',
  locked:
    'Aktualisiere Broodbook, um das zu ändern oder zu löschen. Es enthält Angaben aus einer neueren Version.',
  exportIntro:
    'Die Zip-Datei enthält nur den Teil, den dieses Handy zeigen kann, und ist keine vollständige Kopie.',
  exportPart: 'Diesen Teil exportieren',
}
