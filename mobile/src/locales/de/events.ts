import type { Phrases } from '../phrases'

export const events: Phrases['events'] = {
  add: 'Ereignis',
  whatHappened: 'Was gibt es einzutragen?',
  means: {
    colonyChange: 'Teilen, vereinigen, umweiseln, Verlust',
    varroaCount: 'Mit der Einlage unter dem Volk',
    miteWash: 'Mit einer Bienenprobe',
  },
  when: 'Wann',
  open: '%{name} öffnen',
  underTreatment:
    'Bis %{lastDay} in Behandlung mit %{product}. Keine Ernte bis einschließlich %{end}.',
  underWithdrawal: 'Wartezeit nach %{product}. Keine Ernte bis einschließlich %{end}.',
  needsProfile:
    'Das andere Volk führt Königinnenprofile. Trage diese Königin zuerst bei ihrem Volk ein.',
  split: {
    title: 'Teilen',
    detail: 'Ein Teil des Volkes wird zum Ableger',
    into: 'Die Bienen kommen in',
    newHive: 'Ein neues Volk',
    name: 'Name des neuen Volkes',
    otherQueen: 'Und die Königin von %{name}?',
    sheStays: 'Sie bleibt',
    sheGoes: 'Sie ist weg',
    oneQueen: 'Das Volk hätte dann zwei Königinnen',
    queen: 'Die Königin kommt in',
    theNewHive: 'Das neue Volk, %{name}',
  },
  merge: {
    title: 'Vereinigen',
    detail: 'Dieses Volk kommt zu einem anderen',
    needsHive: 'Braucht ein zweites lebendes Volk',
    into: 'Aufnehmendes Volk',
    queen: 'Welche Königin bleibt?',
    queenOf: 'Königin von %{name}',
    noQueen: 'Keine',
    effect: '%{name} gilt dann als vereinigt und behält seinen Verlauf.',
  },
  requeen: { title: 'Umweiseln', detail: 'Eine neue Königin übernimmt' },
  moved: {
    title: 'Umstellen',
    detail: 'Das Volk kommt an einen anderen Stand',
    needsApiary: 'Braucht einen zweiten Bienenstand',
    to: 'Zum Bienenstand',
    name: 'Sein Name dort',
  },
  died: {
    title: 'Volk eingegangen',
    detail: 'Schließt das Volk ab, der Verlauf bleibt',
    effect: '%{name} und seine Königin gelten dann als eingegangen. Der Verlauf bleibt.',
  },
  delete: {
    action: 'Ereignis löschen',
    title: 'Dieses Ereignis löschen?',
    message: 'Notiz und Fotos werden mitgelöscht.',
    treatment: 'Es verschwindet auch aus dem Bestandsbuch, das du fünf Jahre aufbewahren musst.',
    colonyChange:
      'Nur dieser Eintrag wird gelöscht. Völker und Königinnen bleiben, wie sie jetzt sind.',
  },
  hidesTasks: {
    one: 'Seine offene Aufgabe wird ausgeblendet.',
    other: 'Seine %{count} offenen Aufgaben werden ausgeblendet.',
  },
  sold: {
    title: 'Verkauft',
    detail: 'Das Volk wird abgegeben und zählt nicht als Verlust',
    effect: '%{name} und seine Königin gelten dann als verkauft. Der Verlauf bleibt.',
  },
  restocked: {
    notice: 'In dieser Beute lebt kein Volk mehr. Der Verlauf bleibt erhalten.',
    offer: 'Beute neu besetzen',
    title: 'Neu besetzen',
    detail: 'Ein neues Volk zieht in diese Beute',
  },
}
