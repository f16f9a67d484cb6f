export const varroa = {
  pulled: 'Board taken out',
  days: 'Drop days',
  total: 'Mites',
  photos: 'Photos of the board',
  perDay: '%{rate} mites a day',
  perDayAtLeast: 'At least %{rate} mites a day',
  aboveMarks: '%{marked} marked, plus %{own} of your own',
  belowMarks: '%{marked} marked, less %{own} that you took off',
  marked: { one: '%{count} mite marked', other: '%{count} mites marked' },
  proposal: 'This is a proposal. Specks can pass for mites, so look them over before you save.',
  duringTreatment: 'Counted during a treatment, when far more mites fall than usual.',
  afterTreatment:
    'The board was in within 14 days after a treatment, when more mites still fall than usual.',
  noBoard: 'No board detected — retake in even light',
  tooManyMarks: 'A count holds at most %{count} marks. Remove a photo and type the total.',
  gaps: {
    whole: {
      one: 'The total lacks photo %{numbers}.',
      other: 'The total lacks photos %{numbers}.',
    },
    part: {
      one: 'The total lacks part of photo %{numbers}.',
      other: 'The total lacks parts of photos %{numbers}.',
    },
    doubt: {
      one: 'The count of photo %{numbers} may be too low.',
      other: 'The counts of photos %{numbers} may be too low.',
    },
    advice: 'Before you save, try again from close above, or check the board yourself.',
    settle: 'I checked: the total is right',
    error: 'May be too low',
  },
  doubt: {
    too_far:
      'The spots are too small to be sure of, so mites may have been missed. Retake it from closer, one photo for each quarter.',
    not_sure_board:
      'This may not be a board, so mites may have been missed. Retake it from closer, with the board filling the photo.',
    unclear:
      'Many spots are unclear, so mites may have been missed. Check them, or retake the photo from closer.',
  },
  guide: {
    title: 'One photo for each quarter',
    message:
      'From close above, in even light. The photos are added up. You can also just type the number of mites.',
  },
  photo: {
    numbered: 'Photo %{number}',
    partUncounted: 'The shaded part was not counted. Mark its mites by hand, or retake the photo.',
    uncounted: 'No mites marked',
    find: 'Find mites',
    mark: 'Mark by hand',
    correct: 'Correct the marks',
    open: 'Open the photo',
    remove: 'Remove photo',
    removeQuestion: 'Remove this photo and its marks?',
    missing: 'This photo is not on this phone yet.',
  },
  marker: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    hint: 'Tap a mite to mark it, or a ring to remove it.',
  },
  review: {
    title: 'Are these mites?',
    hint: 'A mite is a smooth, red-brown oval. Tap anything else. The least certain come first.',
    mite: 'Mite %{number}',
    maybeTitle: 'Possibly missed',
    maybeHint: 'These are not counted. Tap any that is a mite. The likeliest come first.',
    maybe: 'Possible mite %{number}',
    check: 'Check for missed mites',
    open: { one: 'Review %{count} mite', other: 'Review %{count} mites' },
    confirm: { one: 'Confirm %{count} mite', other: 'Confirm %{count} mites' },
  },
  high: {
    flag: 'Set a red flag',
    task: 'Add a task for tomorrow',
    flagNote: 'High mite drop',
    taskTitle: 'Decide on a varroa treatment',
  },
  delete: {
    action: 'Delete count',
    title: 'Delete this mite count?',
    message: 'Its photos go with it. This cannot be undone.',
  },
}
