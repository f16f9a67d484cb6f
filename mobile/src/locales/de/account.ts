import type { Phrases } from '../phrases'

export const account: Phrases['account'] = {
  tagline: 'Das Stockbuch, das ohne Empfang auskommt',
  benefits: {
    gloves: 'Eine Durchsicht ist schnell getippt, auch mit Handschuhen',
    offline: 'Erst auf dem Handy gespeichert, bei Empfang abgeglichen',
    export: 'Deine Einträge kannst du jederzeit exportieren',
  },
  email: 'E-Mail',
  password: 'Passwort',
  passwordHint: 'mindestens 8 Zeichen',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  signIn: { title: 'Öffne dein Stockbuch', action: 'Anmelden', other: 'Konto erstellen' },
  signUp: {
    title: 'Beginne dein Stockbuch',
    action: 'Registrieren',
    other: 'Zur Anmeldung',
  },
  reset: {
    link: 'Passwort vergessen?',
    title: 'Neues Passwort',
    intro:
      'Gib die E-Mail-Adresse deines Kontos ein. Wir senden dir einen Link, mit dem du ein neues Passwort wählst.',
    action: 'Link senden',
    sentTitle: 'Sieh in dein Postfach',
    sent: 'Wenn es zu %{email} ein Konto gibt, ist ein Link unterwegs. Er gilt eine Stunde.',
    back: 'Zurück zur Anmeldung',
  },
  signOut: {
    action: 'Abmelden',
    question: 'Abmelden?',
    needsSignal: 'Zum erneuten Anmelden brauchst du eine Verbindung.',
    unsent:
      'Noch nicht gesendet: %{work}. Das bleibt nur auf diesem Handy, bis du dich hier wieder anmeldest.',
    records: { one: '%{count} Eintrag', other: '%{count} Einträge' },
    photos: { one: '%{count} Foto', other: '%{count} Fotos' },
  },
  deletion: {
    row: 'Mein Konto und meine Daten löschen',
    title: 'Konto löschen',
    exportTitle: 'Sichere zuerst eine Kopie',
    exportWhy: 'Dein Bestandsbuch musst du unter Umständen fünf Jahre aufbewahren.',
    export: 'Stockbuch exportieren',
    finalTitle: 'Das ist endgültig',
    whatGoes:
      'Alle Bienenstände, Völker, Einträge, Fotos und Geräteverknüpfungen werden vom Server und von diesem Handy entfernt. Deine anderen Handys werden abgemeldet.',
    confirm: 'Tippe zur Bestätigung %{word}',
    wrongWord: 'Tippe das Wort %{word}',
    action: 'Alles löschen',
    done: 'Dein Konto ist gelöscht',
    signedOut:
      'Du wurdest abgemeldet. Falls dein Konto noch besteht, melde dich zum Löschen erneut an.',
  },
}
