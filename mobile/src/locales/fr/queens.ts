import type { Phrases } from '../phrases'

export const queens: Phrases['queens'] = {
  current: 'Reine actuelle',
  past: 'Reines précédentes',
  named: 'Reine de %{year}',
  colony: 'Colonie',
  status: 'État',
  established: 'Installée le',
  add: 'Ajouter une reine',
  replace: 'Remplacer la reine',
  end: 'Retirer la reine',
  leaving: 'La reine de %{year} s’en va',
  arriving: 'La nouvelle reine',
  year: 'Année',
  origin: 'Origine',
  markColor: 'Couleur de marquage',
  suggested: 'suggérée : %{color}',
  markNumber: 'Numéro de marquage',
  startedOn: 'Dans la ruche depuis',
  herEnd: 'Sa fin',
  ended: 'Retirée',
  movedAway: 'Partie dans une autre ruche',
  reason: 'Motif',
  chooseReason: 'Choisissez un motif',
  endedOn: 'Date de fin',
  clearIfBack: 'à effacer si elle réapparaît',
  beforeArrival: 'C’est avant son arrivée dans la ruche',
  willBeQueenless: '%{name} sera orpheline jusqu’à ce que vous ajoutiez une reine.',
  queenless: {
    title: 'Pas de reine',
    message: 'Ajoutez-la dès qu’elle est introduite ou qu’elle pond : la colonie redevient active.',
  },
  unrecorded: {
    title: 'Reine non renseignée',
    message: 'Créez sa fiche pour garder son âge, son marquage, ses photos et vos observations.',
  },
  gone: {
    title: 'Pas de reine actuelle',
    message: 'Cette colonie n’est plus suivie. Ajouter une reine ne change pas son état.',
  },
  delete: {
    action: 'Supprimer la reine',
    title: 'Supprimer cette reine ?',
    message:
      'Ses observations et ses photos seront supprimées aussi. Pour les garder, retirez-la ou remplacez-la.',
  },
  observation: {
    list: 'Observations',
    add: 'Ajouter une observation',
    text: 'Qu’avez-vous vu ?',
    delete: 'Supprimer l’observation',
    deleteTitle: 'Supprimer cette observation ?',
  },
  colonyUntil: 'Jusqu’au',
  earlierColonies: 'Colonies précédentes',
  raising: {
    title: 'Élève une reine',
    message:
      'Dès qu’elle ou ses œufs sont notés lors d’une visite, un geste suffit pour créer sa fiche.',
  },
  sighted: {
    title: 'Reine sans fiche',
    message:
      'Une visite a trouvé une reine ou ses œufs. La ruche compte comme orpheline tant qu’elle n’est pas ajoutée.',
  },
}
