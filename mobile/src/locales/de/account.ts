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
  signIn: {
    title: 'Öffne dein Stockbuch',
    action: 'Anmelden',
    other: 'Konto erstellen',
    lapsed:
      'Du wurdest abgemeldet, weil dein Passwort geändert oder der Server aus einer Sicherung wiederhergestellt wurde. Dein Stockbuch und alles noch nicht Gesendete bleiben auf diesem Handy. Melde dich wieder an, mit der neuen Adresse, falls du sie geändert hast. Gibt es dein Konto nicht mehr, erstelle es mit derselben Adresse neu.',
  },
  signUp: {
    title: 'Beginne dein Stockbuch',
    action: 'Registrieren',
    other: 'Zur Anmeldung',
    lapsed: 'Registriere dich als %{email}, um das Stockbuch auf diesem Handy zu übernehmen.',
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
  privacy: 'Datenschutz',
  changeEmail: {
    title: 'E-Mail ändern',
    intro:
      'Mit dieser Adresse meldest du dich an, und Links für ein neues Passwort gehen dorthin. Prüfe sie auf Tippfehler.',
    field: 'Neue E-Mail',
    action: 'Adresse speichern',
    taken: 'Ein anderes Konto hat diese Adresse',
    done: 'Deine Adresse ist jetzt %{email}',
  },
  changePassword: {
    title: 'Passwort ändern',
    intro:
      'Deine anderen Handys werden abgemeldet. Was dort noch wartet, wird nach der nächsten Anmeldung gesendet.',
    current: 'Aktuelles Passwort',
    field: 'Neues Passwort',
    action: 'Passwort speichern',
    done: 'Dein Passwort ist geändert',
  },
  wrongPassword: 'Das Passwort ist falsch',
  removal: {
    row: 'Von diesem Handy entfernen',
    detail: 'Meldet ab und lässt hier keine Kopie',
    question: 'Stockbuch von diesem Handy entfernen?',
    stays:
      'Du wirst abgemeldet. Alles Gespeicherte bleibt in deinem Konto. Entwürfe gehen verloren.',
    unsent: 'Noch nicht gesendet: %{work}. Das geht samt allen Entwürfen für immer verloren.',
    action: 'Entfernen',
  },
  held: {
    hives: { one: '%{count} Volk', other: '%{count} Völker' },
    inspections: { one: '%{count} Durchsicht', other: '%{count} Durchsichten' },
    contents: 'Auf diesem Handy',
    final:
      'Das ist endgültig. Wenn du das Stockbuch exportiert hast, prüfe zuerst, ob die Datei angekommen ist.',
    deleted: {
      title: 'Dieses Konto wurde gelöscht',
      message:
        'Seine Einträge sind vom Server entfernt. Exportiere die Kopie auf diesem Handy, wenn du sie behalten willst, und entferne sie dann.',
      remove: 'Vom Handy entfernen',
    },
    offered: {
      title: 'Stockbuch mitnehmen?',
      message:
        'Auf diesem Handy liegt das Stockbuch eines früheren Kontos mit deiner Adresse. Seine Einträge und Fotos, auch noch nicht gesendete, können in dieses Konto. Tun deine anderen Handys dasselbe, entsteht nichts doppelt.',
      accept: 'Übernehmen',
      remove: 'Entfernen und weiter',
    },
  },
  deletion: {
    row: 'Mein Konto und meine Daten löschen',
    title: 'Konto löschen',
    exportTitle: 'Sichere zuerst eine Kopie',
    exportWhy: 'Dein Bestandsbuch musst du unter Umständen fünf Jahre aufbewahren.',
    export: 'Stockbuch exportieren',
    finalTitle: 'Das ist endgültig',
    whatGoes:
      'Alle Bienenstände, Völker, Einträge, Fotos und Geräteverbindungen werden vom Server und von diesem Handy entfernt. Deine anderen angemeldeten Handys bieten einen Export an und entfernen dann ihre Kopie.',
    confirm: 'Tippe zur Bestätigung %{word}',
    wrongWord: 'Tippe das Wort %{word}',
    action: 'Alles löschen',
    done: 'Dein Konto ist gelöscht',
    signedOut:
      'Du wurdest abgemeldet. Falls dein Konto noch besteht, melde dich zum Löschen erneut an.',
  },
}
