import type { Phrases } from '../phrases'

export const raising: Phrases['raising'] = {
  leftWith: 'Was hat %{name} jetzt?',
  noPlan: 'Kein Plan',
  choose: 'Bitte wählen',
  since: 'Seit',
  remind: 'An jeden Schritt erinnern',
  day: 'Tag %{count}',
  to: 'bis %{date}',
  done: 'erledigt',
  leaveShutTo: 'Nicht öffnen bis %{date}',
  whileSheMates: 'Zur Begattung in Ruhe lassen',
  whileSheSettles: 'Zur Annahme in Ruhe lassen',
  emerges: 'Sie sollte bis etwa %{date} schlüpfen.',
  weather: 'Kälte oder Regen verzögern die Begattung.',
  note: {
    leaveOneCell:
      'Eine gute Weiselzelle stehen lassen, die übrigen brechen. Ihre Wabe nicht abstoßen.',
    removeNewCells: 'Die seither angesetzten Zellen brechen, die ausgewählte stehen lassen.',
    checkCage: 'Nachsehen, ob sie den Käfig verlassen hat, und wieder schließen.',
    lookForEggs: 'Schlechtes Wetter kann sie eine Woche oder länger aufhalten.',
    testFrame:
      'Eine Wabe mit Stiften aus einem gesunden Volk einhängen und nach 5 Tagen nachsehen. Weiselzellen darauf heißen: keine Königin.',
  },
  ifLate: 'Bei mehr als %{count} Tagen Verspätung nicht mehr öffnen.',
  sighted: {
    queen: 'Am %{date} wurde eine Königin gesehen, sie hat noch kein Profil',
    eggs: 'Am %{date} wurden Stifte gesehen, die Königin hat noch kein Profil',
  },
  needsProfile: 'Königin ohne Profil',
  addProfile: 'Profil anlegen',
  profileAdded: 'Profil angelegt',
  delete: {
    action: 'Plan löschen',
    title: 'Diesen Plan löschen?',
    message:
      'Seine offenen Aufgaben werden mitgelöscht. Völker und Königinnen bleiben, wie sie sind.',
  },
}
