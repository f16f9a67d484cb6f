import type { Phrases } from '../phrases'

export const assistant: Phrases['assistant'] = {
  welcome: 'Jede Antwort stammt aus deinen eigenen Einträgen und zeigt, aus welchen.',
  suggested: 'Das geht auch ohne Empfang',
  question: 'Frage',
  placeholder: 'Stelle eine Frage',
  send: 'Senden',
  retry: 'Erneut versuchen',
  waiting: 'Ich sehe deine Einträge durch…',
  unanswered: 'Darauf gibt es noch keine Antwort.',
  cited: 'Aus diesen Einträgen',
  deleted: 'Dieser Eintrag wurde gelöscht',
  more: '%{count} weitere',
  showAll: 'Ganze Liste zeigen',
  askAbout: 'Zu diesem Volk fragen',
  about: 'Zu %{name}',
  howIs: 'Wie geht es %{name}?',
  earlier: 'Frühere Nachrichten anzeigen',
  empty: {
    title: 'Noch nichts zu fragen',
    message:
      'Der Assistent antwortet aus deinen Einträgen. Lege zuerst einen Bienenstand und ein Volk an.',
    action: 'Zu den Bienenständen',
  },
  consent: {
    title: 'Einträge mit der Frage senden?',
    message:
      'Eine getippte Frage geht an deinen Broodbook-Server, zusammen mit Einträgen und Notizen aus bis zu 12 Monaten: für die genannten Völker, sonst für alle. Der Server kann sie an ein Sprachmodell weitergeben, das sein Betreiber gewählt hat. Koordinaten und Fotos werden nicht gesendet. Nach deiner Zustimmung wirst du nicht mehr gefragt.',
  },
  clear: {
    action: 'Chat leeren',
    title: 'Diesen Chat löschen?',
    message:
      'Alle Fragen und Antworten verschwinden, auf all deinen Handys. Deine Einträge bleiben.',
  },
  topic: {
    attention: 'Brauchen dich',
    tasksDue: 'Diese Woche fällig',
    queenNotSeen: 'Königin nicht gesehen',
    swarmSigns: 'Schwarmstimmung',
    miteLoad: 'Milben',
    lastVisit: 'Letzte Durchsicht',
    withdrawal: 'Wartezeit',
    weightChange: 'Gewicht',
    harvest: 'Ernte',
    feed: 'Futter',
    queenAges: 'Älteste Königinnen',
  },
}
