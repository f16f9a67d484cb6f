import type { Phrases } from '../phrases'

export const varroa: Phrases['varroa'] = {
  pulled: 'Lange retiré',
  days: 'Jours de pose',
  total: 'Varroas',
  photos: 'Photos du lange',
  perDay: '%{rate} varroas par jour',
  marked: { one: '%{count} varroa marqué', other: '%{count} varroas marqués' },
  proposal:
    'C’est une proposition. Des débris peuvent passer pour des varroas : vérifiez avant d’enregistrer.',
  duringTreatment:
    'Compté pendant un traitement, quand il tombe bien plus de varroas que d’habitude.',
  noBoard: 'Aucun lange détecté — reprenez la photo sous une lumière uniforme',
  tooManyMarks:
    'Un comptage contient au plus %{count} marques. Retirez une photo et saisissez le total.',
  guide: {
    title: 'Une photo par quart',
    message:
      'De près, à la verticale, sous une lumière uniforme. Les photos s’additionnent. Vous pouvez aussi saisir le nombre.',
  },
  photo: {
    uncounted: 'Aucun varroa marqué',
    find: 'Chercher les varroas',
    mark: 'Marquer à la main',
    correct: 'Corriger les marques',
    open: 'Ouvrir la photo',
    remove: 'Retirer la photo',
    removeQuestion: 'Retirer cette photo et ses marques ?',
    missing: 'Cette photo n’est pas encore sur ce téléphone.',
  },
  marker: {
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
    hint: 'Touchez un varroa pour le marquer, ou un cercle pour le retirer.',
  },
  review: {
    title: 'Sont-ce des varroas ?',
    hint: 'Un varroa est un ovale lisse, brun-rouge. Touchez tout le reste. Les moins sûrs viennent en premier.',
    mite: 'Varroa %{number}',
    open: { one: 'Vérifier %{count} varroa', other: 'Vérifier %{count} varroas' },
    confirm: { one: 'Confirmer %{count} varroa', other: 'Confirmer %{count} varroas' },
  },
  high: {
    flag: 'Poser un repère rouge',
    task: 'Ajouter une tâche pour demain',
    flagNote: 'Forte chute de varroas',
    taskTitle: 'Décider d’un traitement contre le varroa',
  },
  history: {
    title: 'Chute de varroas · 12 mois',
    series: 'Varroas par jour',
    add: 'Compter les varroas',
    empty:
      'Aucun comptage depuis un an. Glissez un lange sous la ruche quelques jours, puis comptez ce qui est tombé.',
  },
  delete: {
    action: 'Supprimer le comptage',
    title: 'Supprimer ce comptage ?',
    message: 'Ses photos seront aussi supprimées. C’est irréversible.',
  },
}
