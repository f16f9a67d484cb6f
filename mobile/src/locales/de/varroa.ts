import type { Phrases } from '../phrases'

export const varroa: Phrases['varroa'] = {
  pulled: 'Einlage gezogen',
  days: 'Tage',
  total: 'Milben',
  photos: 'Fotos der Einlage',
  perDay: '%{rate} Milben pro Tag',
  perDayAtLeast: 'Mindestens %{rate} Milben pro Tag',
  aboveMarks: '%{marked} markiert, dazu %{own} von dir',
  belowMarks: '%{marked} markiert, davon %{own} von dir abgezogen',
  marked: { one: '%{count} Milbe markiert', other: '%{count} Milben markiert' },
  proposal:
    'Das ist ein Vorschlag. Gemüll kann wie Milben aussehen, prüfe sie also vor dem Speichern.',
  duringTreatment: 'Während einer Behandlung gezählt. Dann fallen weit mehr Milben als sonst.',
  afterTreatment:
    'Die Einlage lag in den 14 Tagen nach einer Behandlung. Da fallen noch mehr Milben als sonst.',
  noBoard: 'Keine Einlage erkannt – bitte bei gleichmäßigem Licht neu aufnehmen',
  tooManyMarks:
    'Eine Zählung fasst höchstens %{count} Markierungen. Entferne ein Foto und tippe die Summe ein.',
  gaps: {
    whole: {
      one: 'In der Summe fehlt Foto %{numbers}.',
      other: 'In der Summe fehlen die Fotos %{numbers}.',
    },
    part: {
      one: 'In der Summe fehlt ein Teil von Foto %{numbers}.',
      other: 'In der Summe fehlen Teile der Fotos %{numbers}.',
    },
    doubt: {
      one: 'Auf Foto %{numbers} können Milben übersehen worden sein.',
      other: 'Auf den Fotos %{numbers} können Milben übersehen worden sein.',
    },
    advice: 'Versuche es vor dem Speichern noch einmal aus der Nähe oder prüfe die Einlage selbst.',
    settle: 'Geprüft: Die Summe stimmt',
    error: 'Vielleicht zu niedrig',
  },
  doubt: {
    too_far:
      'Die Punkte sind sehr klein, daher können Milben fehlen. Geh näher heran und mach ein Foto je Viertel.',
    not_sure_board:
      'Das ist vielleicht keine Einlage, daher können Milben fehlen. Geh näher heran, bis die Einlage das Foto füllt.',
    unclear:
      'Viele Stellen sind unklar, daher können Milben fehlen. Prüfe sie oder fotografiere aus geringerem Abstand.',
  },
  guide: {
    title: 'Ein Foto je Viertel',
    message:
      'Nah von oben, bei gleichmäßigem Licht. Die Fotos werden addiert. Du kannst die Zahl der Milben auch eintippen.',
  },
  photo: {
    numbered: 'Foto %{number}',
    partUncounted:
      'Der getönte Teil wurde nicht gezählt. Markiere seine Milben selbst oder nimm das Foto neu auf.',
    uncounted: 'Keine Milben markiert',
    find: 'Milben suchen',
    mark: 'Selbst markieren',
    correct: 'Korrigieren',
    open: 'Foto öffnen',
    remove: 'Foto entfernen',
    removeQuestion: 'Dieses Foto samt Markierungen entfernen?',
    missing: 'Dieses Foto ist noch nicht auf diesem Handy.',
  },
  marker: {
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    hint: 'Tippe auf eine Milbe, um sie zu markieren, oder auf einen Ring, um ihn zu entfernen.',
  },
  review: {
    title: 'Sind das Milben?',
    hint: 'Eine Milbe ist ein glattes, rotbraunes Oval. Tippe auf alles andere. Die unsichersten stehen vorn.',
    mite: 'Milbe %{number}',
    maybeTitle: 'Vielleicht übersehen',
    maybeHint:
      'Diese sind nicht gezählt. Tippe auf jede Milbe. Die wahrscheinlichsten stehen vorn.',
    maybe: 'Mögliche Milbe %{number}',
    check: 'Auf übersehene Milben prüfen',
    open: { one: '%{count} Milbe prüfen', other: '%{count} Milben prüfen' },
    confirm: { one: '%{count} Milbe bestätigen', other: '%{count} Milben bestätigen' },
  },
  high: {
    flag: 'Rot markieren',
    task: 'Aufgabe für morgen anlegen',
    flagNote: 'Hoher Milbenfall',
    taskTitle: 'Über eine Varroabehandlung entscheiden',
  },
  delete: {
    action: 'Zählung löschen',
    title: 'Diese Milbenzählung löschen?',
    message: 'Ihre Fotos werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
  },
}
