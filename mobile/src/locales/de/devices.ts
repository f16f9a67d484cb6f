import type { Phrases } from '../phrases'

export const devices: Phrases['devices'] = {
  title: 'Geräte',
  account: 'BEEP-Konto',
  refresh: 'Nach neuen Geräten suchen',
  upToDate: 'Die Geräte sind auf dem neuesten Stand',
  providerBusy:
    'BEEP nimmt pro Minute nur begrenzt Anfragen an. Die übrigen Messwerte folgen gleich.',
  providerDown: 'BEEP antwortet nicht. Das sind die letzten Messwerte.',
  notLinked: {
    title: 'Waagen und Sensoren verbinden',
    message: 'Mit einem BEEP-Konto zeigt jedes Volk laufend Gewicht, Temperatur und Luftfeuchte.',
  },
  none: {
    title: 'Keine Geräte gefunden',
    message: 'Lege in BEEP ein Gerät an und suche dann erneut.',
  },
  link: {
    title: 'BEEP-Konto verbinden',
    message: 'Dein BEEP-Passwort wird einmal zum Verbinden gebraucht und nie gespeichert.',
    email: 'E-Mail bei BEEP',
    password: 'Passwort bei BEEP',
    action: 'Verbinden',
    notVerified: 'Bestätige diese Adresse zuerst mit der E-Mail von BEEP',
    expired: 'BEEP hat die Verbindung beendet. Verbinde dich neu, um Messwerte zu erhalten.',
    again: 'Neu verbinden',
  },
  unlink: {
    action: 'Trennen',
    question: 'BEEP-Konto trennen?',
    message: 'Seine Geräte und ihre Messwerte werden aus Broodbook entfernt. Bei BEEP bleiben sie.',
  },
  assign: {
    prompt: 'Volk auswählen',
    rule: 'Das erste Volk eines Geräts erhält alle bisherigen Messwerte. Zieht es um, bleiben frühere Werte dort, wo sie gemessen wurden.',
    noHives: 'Lege zuerst unter „Völker“ ein Volk an.',
    notSynced: 'Dieses Volk ist noch nicht auf dem Server. Versuche es nach dem Abgleich erneut.',
    takeOff: 'Von %{hive} abnehmen',
    takeAlong: 'Messwerte mitnehmen',
    neverOn: 'Nur wenn %{hive} das falsche Volk war',
    fromDeleted: 'Vom gelöschten Volk, bei dem es war',
  },
  kind: { scale: 'Stockwaage', climate: 'Klimasensor' },
  calibration: {
    calibrated: 'Kalibriert',
    needed: 'Kalibrierung nötig',
    unknown: 'Kalibrierung unbekannt',
  },
  uncalibrated: {
    mark: 'Unkalibriert',
    title: 'Gewicht, unkalibriert',
    advice: 'Die Werte dieser Waage können falsch sein. Kalibriere sie in BEEP.',
    until: 'Werte bis zum %{date} stammen von vor der Kalibrierung und zählen nicht mit.',
  },
  empty: {
    mark: 'Waage prüfen',
    advice:
      'Prüfe die Waage: Sie zeigt fast nichts an. Die Beute kann umgefallen oder verstellt worden sein.',
  },
  lastReading: 'Letzter Messwert %{age}',
  noReading: 'Noch kein Messwert',
  silent: 'Kein Signal: Batterie prüfen',
  addDevice: 'Waage oder Sensor hinzufügen',
  orWeigh: 'Auch selbst eingetragene Gewichte erscheinen hier',
  days: { one: '1 Tag', other: '%{count} Tage' },
  weightKg: 'Gewicht',
  byHand: 'Von Hand gewogen',
  tempC: 'Temperatur',
  humidityPct: 'Luftfeuchte',
  change: { one: '%{change} an einem Tag', other: '%{change} in %{count} Tagen' },
  withoutSteps: 'ohne plötzliche Sprünge',
  noWeights: 'Keine Gewichte in diesem Zeitraum. Trage bei der nächsten Durchsicht eines ein.',
}
