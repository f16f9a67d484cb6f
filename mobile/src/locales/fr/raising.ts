import type { Phrases } from '../phrases'

export const raising: Phrases['raising'] = {
  leftWith: 'Que reste-t-il à %{name} ?',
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
      'Gardez une belle cellule royale et retirez les autres. Ne secouez pas son cadre.',
    removeNewCells:
      'Retirez les cellules commencées depuis, et laissez celle que vous avez choisie.',
    checkCage: 'Vérifiez qu’elle est sortie de la cage, puis refermez.',
    lookForEggs: 'Le mauvais temps peut la retarder d’une semaine ou plus.',
    testFrame:
      'Donnez un cadre d’œufs d’une colonie saine et examinez-le 5 jours plus tard. Des cellules royales signifient qu’il n’y a pas de reine.',
  },
  ifLate: 'Avec plus de %{count} jours de retard, n’ouvrez plus.',
  sighted: {
    queen: 'Une reine a été vue le %{date}, et elle n’a pas encore de fiche',
    eggs: 'Des œufs ont été vus le %{date}, et leur reine n’a pas encore de fiche',
  },
  needsProfile: 'Reine sans fiche',
  addProfile: 'Créer sa fiche',
  profileAdded: 'Sa fiche est créée',
  delete: {
    action: 'Supprimer le plan',
    title: 'Supprimer ce plan ?',
    message:
      'Ses tâches en cours sont supprimées aussi. Les ruches et leurs reines ne changent pas.',
  },
}
