import type { Phrases } from '../phrases'

export const privacy: Phrases['privacy'] = {
  title: 'Datenschutz',
  named: 'Dein Stockbuch liegt auf dem Server %{server}. Verantwortlich: %{operator}',
  unnamed: 'Dein Stockbuch liegt auf dem Server %{server}. Verantwortlich ist dessen Betreiber.',
  sections: {
    purpose: {
      title: 'Kurz gesagt',
      text: 'Broodbook nutzt deine Daten, um dein Stockbuch zu führen und zu tun, worum du bittest. Es zeigt keine Werbung und verfolgt dich nicht. Kein anderes Konto kann dein Stockbuch sehen.',
    },
    account: {
      title: 'Dein Konto',
      text: 'Der Server speichert deine E-Mail-Adresse, den Zeitpunkt deiner Registrierung und deine Einstellungen. Von deinem Passwort und von dem Schlüssel, mit dem ein Handy angemeldet bleibt, speichert er nur einen Hashwert. Wenn du Name, Anschrift und Registriernummer für das Bestandsbuch einträgst, speichert er auch diese.',
    },
    journal: {
      title: 'Dein Stockbuch',
      text: 'Der Server speichert alles, was du einträgst: Einträge, Notizen, Aufgaben, Fotos, die Koordinaten der Bienenstände, die Namen von Lieferanten, Züchtern und Tierärzten sowie deinen Chat mit dem Assistenten. Um die Arbeit deiner Handys zusammenzuführen, vermerkt er mit einer zufälligen Kennung, wann und auf welchem Handy ein Eintrag geändert wurde. Fotos werden ohne die darin verborgenen Orts- und Kameradaten gespeichert. Der Betreiber und jedes Unternehmen, bei dem der Server oder seine Fotos liegen, können auf diese Daten zugreifen.',
    },
    phone: {
      title: 'Auf deinem Handy',
      text: 'Die App hält eine Kopie deines Stockbuchs, die auch in die Sicherung des Handys gelangen kann. Diese Kopie, deine E-Mail-Adresse und deine Einstellungen samt Angaben für das Bestandsbuch bleiben nach dem Abmelden erhalten, wenn du sie nicht entfernen lässt. Erinnerungen entstehen auf dem Handy. Exporte und Diagnosedaten gehen nur dorthin, wohin du sie teilst. Diagnosedaten enthalten keinen Text aus deinem Stockbuch.',
    },
    permissions: {
      title: 'Kamera und Standort',
      text: 'Die App liest deinen Standort nur auf deinen Wunsch und nur die Fotos, die du aufnimmst oder auswählst. Zum Milbenzählen sendet die App das Foto schon vor dem Speichern in scharfen Ausschnitten an den Server. Er zählt selbst und behält keinen Ausschnitt. Etiketten werden auf dem Handy gelesen. Unter Android geschieht das mit Googles ML Kit, das Daten über das Gerät und seine eigene Nutzung an Google senden kann, aber keine Bilder.',
    },
    weather: {
      title: 'Wetter',
      text: 'Hat ein Bienenstand einen Standort, fragt der Server einen Wetterdienst wie Open-Meteo. Er sendet die Koordinaten auf etwa einen Kilometer gerundet und nichts über dich.',
    },
    devices: {
      title: 'Waagen und Sensoren',
      text: 'Verbindest du ein BEEP-Konto, gibt der Server dessen E-Mail-Adresse und Passwort an BEEP weiter und fragt dort fortan deine Geräte und ihre Messwerte ab. Er speichert diese, jene Adresse und einen verschlüsselten Zugangsschlüssel, aber nie das Passwort. BEEP erhält nichts aus deinem Stockbuch. Trennst du die Verbindung, wird all das vom Server entfernt.',
    },
    assistant: {
      title: 'Der Assistent',
      text: 'Vorgeschlagene Fragen beantwortet dein Handy. Eine getippte Frage beantwortet der Server, nachdem du zugestimmt hast. Hat der Betreiber ein Sprachmodell eingerichtet, das auch bei einem anderen Unternehmen laufen kann, erhält es deine Frage. Es kann außerdem Einträge und Notizen der letzten 12 Monate, aktuelle Königinnen, offene Aufgaben und laufende Behandlungen erhalten, samt den Namen der Völker und Bienenstände. Koordinaten, Fotos und Kontodaten erhält es nicht.',
    },
    mail: {
      title: 'E-Mail',
      text: 'Broodbook schreibt dir nur, wenn jemand ein neues Passwort für dein Konto anfordert. Der Maildienst des Betreibers erhält dann deine Adresse und die Nachricht mit dem Link.',
    },
    logs: {
      title: 'Protokolle',
      text: 'Damit niemand Passwörter durchprobiert, zählt der Server Versuche, sich zu registrieren, sich anzumelden, ein Passwort zurückzusetzen oder Passwort oder Adresse zu ändern, je Netzwerkadresse und E-Mail-Adresse. Ein Zähler verfällt nach höchstens 15 Minuten und wird gelöscht, sobald irgendwer den nächsten Versuch macht. Das Protokoll des Servers enthält Zeit, Art und Ergebnis der Anfragen sowie Fehlerursachen, ohne deine Adressen und ohne Text aus dem Stockbuch. Das Hosting des Betreibers kann eigene Protokolle führen.',
    },
    deletion: {
      title: 'Löschen',
      text: 'Deine Daten bleiben gespeichert, bis du sie löschst. Von einem gelöschten Eintrag bleiben nur Kennung, Art, Zeitpunkt und eine Prüfsumme. Löschst du dein Konto, in den Optionen oder unter %{deletionPage}, werden alle deine Daten vom Server entfernt. Nur die Hashwerte der Schlüssel deiner Handys bleiben, ohne Bezug zu dir, damit ein noch angemeldetes Handy erfährt, dass es seine Kopie entfernen soll. Sicherungen des Betreibers enthalten deine Daten, bis sie verworfen werden.',
    },
    rights: {
      title: 'Deine Rechte',
      text: 'In der App kannst du deine Daten jederzeit einsehen, berichtigen, exportieren und löschen. Für alles Weitere wende dich an den Betreiber. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.',
    },
  },
}
