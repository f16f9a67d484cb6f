import type { Phrases } from '../phrases'

export const pages: Phrases['pages'] = {
  email: { label: 'E-Mail', error: 'Gib eine E-Mail-Adresse ein, etwa name@example.org' },
  password: { label: 'Passwort', error: 'E-Mail oder Passwort ist falsch' },
  newPassword: {
    label: 'Neues Passwort · mindestens 8 Zeichen',
    error: 'Verwende 8 bis 256 Zeichen',
  },
  confirmation: { label: 'Tippe zur Bestätigung %{word}', error: 'Tippe das Wort %{word}' },
  forgot: {
    title: 'Passwort vergessen?',
    intro:
      'Gib die E-Mail-Adresse deines Kontos ein. Wir senden dir einen Link, mit dem du ein neues Passwort wählst.',
    action: 'Link senden',
  },
  sent: {
    title: 'Sieh in dein Postfach',
    intro: 'Wenn es zu %{email} ein Konto gibt, ist ein Link unterwegs. Er gilt eine Stunde.',
  },
  choose: {
    title: 'Wähle ein neues Passwort',
    intro: 'Damit wird %{email} auf allen Handys abgemeldet. Deine Einträge bleiben erhalten.',
    action: 'Passwort speichern',
  },
  changed: {
    title: 'Dein Passwort ist geändert',
    intro: 'Öffne Broodbook auf deinem Handy und melde dich mit dem neuen Passwort an.',
  },
  expired: {
    title: 'Dieser Link gilt nicht mehr',
    intro: 'Ein Link zum Zurücksetzen gilt einmal und nur eine Stunde lang.',
    action: 'Neuen Link anfordern',
  },
  delete: {
    title: 'Konto löschen',
    intro:
      'Dein Broodbook-Konto wird sofort vom Server entfernt, mit allen Einträgen, Fotos und Geräteverbindungen. Das lässt sich nicht rückgängig machen.',
    exportFirst:
      'Dein Bestandsbuch musst du unter Umständen fünf Jahre aufbewahren. Exportiere dafür zuerst dein Stockbuch in den Optionen der App.',
    action: 'Mein Konto und meine Daten löschen',
  },
  deleted: {
    title: 'Dein Konto ist gelöscht',
    intro:
      'Deine Einträge und Fotos sind vom Server entfernt. Ein noch angemeldetes Handy bietet bei der nächsten Verbindung einen Export an und entfernt dann seine Kopie. Auf jedem anderen deinstalliere die App.',
  },
  tooMany: {
    title: 'Zu viele Versuche',
    intro: 'Warte eine Viertelstunde und versuche es dann erneut.',
  },
  failed: {
    title: 'Das hat nicht geklappt',
    intro: 'Geh zurück und versuche es gleich noch einmal.',
  },
}
