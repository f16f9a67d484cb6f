import type { Phrases } from '../phrases'

export const raising: Phrases['raising'] = {
  leftWith: 'Que reste-t-il à %{name} ?',
  noPlan: 'Pas de plan',
  choose: 'À choisir',
  since: 'Depuis',
  remind: 'Me rappeler chaque étape',
  day: 'jour %{count}',
  to: 'jusqu’au %{date}',
  done: 'fait',
  leaveShutTo: 'Ne pas ouvrir jusqu’au %{date}',
  whileSheMates: 'Ne pas ouvrir pendant la fécondation',
  whileSheSettles: 'Ne pas ouvrir pendant l’acceptation',
  emerges: 'Vers le %{date} au plus tard, elle devrait être née.',
  weather: 'Le froid ou la pluie retardent la fécondation.',
  note: {
    leaveOneCell:
      'Garder une belle cellule royale et retirer les autres. Ne pas secouer son cadre.',
    removeNewCells: 'Retirer les cellules commencées depuis, et laisser celle qui a été choisie.',
    checkCage: 'Vérifier qu’elle est sortie de la cage, puis refermer.',
    lookForEggs: 'Le mauvais temps peut la retarder d’une semaine ou plus.',
    testFrame:
      'Donner un cadre d’œufs d’une colonie saine et l’examiner 5 jours plus tard. Des cellules royales signifient qu’il n’y a pas de reine.',
  },
  ifLate: 'Avec plus de %{count} jours de retard, ne plus ouvrir.',
  sighted: {
    queen: 'Une reine a été vue le %{date}, et elle n’a pas encore de fiche',
    eggs: 'Des œufs ont été vus le %{date}, et leur reine n’a pas encore de fiche',
  },
  needsProfile: 'Reine sans fiche',
  addProfile: 'Créer sa fiche',
  profileAdded: 'Sa fiche est créée',
  delete: {
    action: 'Supprimer le plan',
    title: 'Supprimer ce plan ?',
    message:
      'Ses tâches en cours sont supprimées aussi. Les ruches et leurs reines ne changent pas.',
  },
}
