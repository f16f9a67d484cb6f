import type { Phrases } from '../phrases'

export const taskParts: Phrases['taskParts'] = {
  title: 'Titel',
  titlePrompt: 'Was ist zu tun?',
  due: 'Fällig',
  reminder: {
    label: 'Erinnerung',
    none: 'Keine Erinnerung',
    atTime: 'Zum Termin',
    hourBefore: '1 Stunde vorher',
    dayBefore: '1 Tag vorher',
    past: 'Der Zeitpunkt für diese Erinnerung ist vorbei.',
    denied:
      'Erinnerungen sind aus, weil dieses Handy keine Mitteilungen von Broodbook erlaubt. Deine Aufgaben werden trotzdem gespeichert.',
    openSettings: 'Handy-Einstellungen öffnen',
    off: 'Erinnerungen sind auf diesem Handy ausgeschaltet.',
    switchOn: 'Einschalten',
  },
  repeat: {
    label: 'Wiederholung',
    none: 'Einmalig',
    weekly: 'Wöchentlich',
    monthly: 'Monatlich',
  },
  when: {
    daysOverdue: { one: 'seit %{count} Tag überfällig', other: 'seit %{count} Tagen überfällig' },
    since: 'seit %{time} überfällig',
    today: 'heute, %{time}',
    tomorrow: 'morgen, %{time}',
  },
  target: {
    wholeApiary: 'Ganzer Bienenstand',
    noMatch: 'Kein Volk und kein Bienenstand heißt so.',
  },
  tick: 'Erledigt: %{title}',
  done: 'Erledigt · %{when}',
  noPass: 'Kein Durchgang eingetragen · %{when}',
  undoPass: {
    title: 'Diesen Durchgang löschen?',
    message:
      'Er verschwindet aus dem Verlauf seiner Völker und aus dem Bestandsbuch. Seine Aufgabe ist wieder offen.',
  },
  completed: '„%{title}“ ist erledigt',
  inDays: { one: 'Morgen', other: 'In %{count} Tagen' },
  common: {
    cells: 'Schwarmkontrolle',
    eggs: 'Nach Stiften sehen',
    feed: 'Füttern',
    super: 'Honigraum aufsetzen',
    mites: 'Milben zählen',
    honey: 'Honig ernten',
  },
}
