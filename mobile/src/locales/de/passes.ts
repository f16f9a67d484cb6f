import type { Phrases } from '../phrases'

export const passes: Phrases['passes'] = {
  lastGiven: 'Durchgang %{pass} war %{when}',
  gap: 'Durchgang %{pass} wurde nicht eingetragen.',
  when: 'Wann',
  beforeLastPass: 'Das liegt vor dem letzten Durchgang',
  record: {
    one: 'Für %{count} Volk eintragen',
    other: 'Für %{count} Völker eintragen',
  },
  recorded: {
    one: 'Durchgang für %{count} Volk eingetragen',
    other: 'Durchgang für %{count} Völker eingetragen',
  },
  notGiven: 'Fällt er aus?',
  skip: {
    action: 'Durchgang auslassen',
    title: 'Diesen Durchgang auslassen?',
    message:
      'Seine Aufgabe wird geschlossen, ohne eine Behandlung einzutragen. Spätere Durchgänge behalten ihren Tag.',
  },
  end: {
    action: 'Serie beenden',
    title: 'Die Serie hier beenden?',
    message:
      'Dieser und alle späteren Durchgänge entfallen. Die Wartezeit zählt dann ab dem letzten erfolgten Durchgang.',
  },
  closed: {
    title: 'Kein Durchgang einzutragen',
    message: 'Er wurde eingetragen oder ausgelassen, oder keines seiner Völker steht noch hier.',
  },
}
