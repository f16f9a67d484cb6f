import type { Phrases } from '../phrases'

export const tasks: Phrases['tasks'] = {
  add: 'Aufgabe anlegen',
  new: 'Neue Aufgabe',
  markDone: 'Erledigt',
  reopen: 'Wieder öffnen',
  afterThisWeek: 'Nach dieser Woche',
  showMore: 'Mehr anzeigen',
  noneDue: 'Keine Aufgaben fällig',
  group: { overdue: 'Überfällig', today: 'Heute', upcoming: 'Demnächst', done: 'Erledigt' },
  empty: {
    title: 'Noch keine Aufgaben',
    message: 'Notiere, was wann zu tun ist. Broodbook kann dich daran erinnern.',
  },
  target: 'Volk oder Bienenstand',
  delete: {
    action: 'Aufgabe löschen',
    title: 'Diese Aufgabe löschen?',
    message: 'Ihre Notiz und ihre Erinnerung werden mitgelöscht.',
    series:
      'Ihre Notiz und ihre Erinnerung werden mitgelöscht, und sie wiederholt sich nicht mehr.',
  },
  hiddenWhileGone: 'Dieses Volk gibt es nicht mehr. Seine offenen Aufgaben sind ausgeblendet.',
  allApiaries: 'Alle Stände',
}
