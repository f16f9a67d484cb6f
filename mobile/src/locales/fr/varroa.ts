import type { Phrases } from '../phrases'

export const varroa: Phrases['varroa'] = {
  pulled: 'Lange retiré',
  days: 'Jours de pose',
  total: 'Varroas',
  photos: 'Photos du lange',
  perDay: '%{rate} varroas par jour',
  perDayAtLeast: 'Au moins %{rate} varroas par jour',
  aboveMarks: 'Marques : %{marked}, plus %{own} de votre part',
  belowMarks: 'Marques : %{marked}, moins %{own} de votre part',
  marked: { one: '%{count} varroa marqué', other: '%{count} varroas marqués' },
  proposal:
    'C’est une proposition. Des débris peuvent passer pour des varroas : vérifiez avant d’enregistrer.',
  duringTreatment:
    'Compté pendant un traitement, quand il tombe bien plus de varroas que d’habitude.',
  afterTreatment:
    'Le lange était en place dans les 14 jours après un traitement, quand la chute reste plus forte que d’habitude.',
  noBoard: 'Aucun lange détecté — reprenez la photo sous une lumière uniforme',
  tooManyMarks:
    'Un comptage contient au plus %{count} marques. Retirez une photo et saisissez le total.',
  gaps: {
    whole: {
      one: 'Il manque la photo %{numbers} dans le total.',
      other: 'Il manque les photos %{numbers} dans le total.',
    },
    part: {
      one: 'Il manque une partie de la photo %{numbers} dans le total.',
      other: 'Il manque des parties des photos %{numbers} dans le total.',
    },
    doubt: {
      one: 'Le compte de la photo %{numbers} est peut-être trop bas.',
      other: 'Le compte des photos %{numbers} est peut-être trop bas.',
    },
    advice: 'Avant d’enregistrer, réessayez de près ou vérifiez le lange vous-même.',
    settle: 'J’ai vérifié : le total est juste',
    error: 'Peut-être trop bas',
  },
  doubt: {
    too_far:
      'Les points sont très petits, des varroas ont pu être manqués. Reprenez de plus près, une photo par quart.',
    not_sure_board:
      'Ce n’est peut-être pas un lange, et des varroas ont pu être manqués. Approchez-vous pour que le lange remplisse la photo.',
    unclear:
      'Beaucoup de points sont douteux, des varroas ont pu être manqués. Vérifiez-les ou reprenez la photo de plus près.',
  },
  guide: {
    title: 'Une photo par quart',
    message:
      'De près, à la verticale, sous une lumière uniforme. Les photos s’additionnent. Vous pouvez aussi saisir le nombre.',
  },
  photo: {
    numbered: 'Photo %{number}',
    partUncounted:
      'La partie teintée n’a pas été comptée. Marquez ses varroas à la main ou reprenez la photo.',
    uncounted: 'Aucun varroa marqué',
    find: 'Chercher les varroas',
    mark: 'Marquer à la main',
    correct: 'Corriger les marques',
    open: 'Ouvrir la photo',
    remove: 'Retirer la photo',
    removeQuestion: 'Retirer cette photo et ses marques ?',
    missing: 'Cette photo n’est pas encore sur ce téléphone.',
  },
  marker: {
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
    hint: 'Touchez un varroa pour le marquer, ou un cercle pour le retirer.',
  },
  review: {
    title: 'Sont-ce des varroas ?',
    hint: 'Un varroa est un ovale lisse, brun-rouge. Touchez tout le reste. Les moins sûrs viennent en premier.',
    mite: 'Varroa %{number}',
    maybeTitle: 'Peut-être manqués',
    maybeHint:
      'Ceux-ci ne sont pas comptés. Touchez ceux qui sont des varroas. Les plus probables viennent en premier.',
    maybe: 'Varroa possible %{number}',
    check: 'Chercher les varroas manqués',
    open: { one: 'Vérifier %{count} varroa', other: 'Vérifier %{count} varroas' },
    confirm: { one: 'Confirmer %{count} varroa', other: 'Confirmer %{count} varroas' },
  },
  high: {
    flag: 'Poser un repère rouge',
    task: 'Ajouter une tâche pour demain',
    flagNote: 'Forte chute de varroas',
    taskTitle: 'Décider d’un traitement contre le varroa',
  },
  delete: {
    action: 'Supprimer le comptage',
    title: 'Supprimer ce comptage ?',
    message: 'Ses photos seront aussi supprimées. C’est irréversible.',
  },
}
