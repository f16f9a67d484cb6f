import type { Phrases } from '../phrases'

export const hives: Phrases['hives'] = {
  several: {
    title: 'En ajouter plusieurs',
    count: 'Nombre de ruches',
    names: 'Ajoute %{first} à %{last}.',
    taken: 'Déjà utilisé dans ce rucher : %{names}',
  },
  add: 'Ajouter une ruche',
  new: 'Nouvelle ruche',
  edit: 'Modifier la ruche',
  setFlag: 'Poser un repère',
  search: 'Rechercher',
  searchByName: 'Rechercher par nom',
  all: 'Toutes %{count}',
  needAttention: 'À surveiller %{count}',
  needsAttention: 'À surveiller',
  queenNotRecorded: 'Reine non renseignée',
  sort: { name: 'Par nom', lastInspection: 'Par dernière visite' },
  tab: {
    timeline: 'Historique',
    queen: 'Reine et colonie',
    monitoring: 'Mesures',
    tasks: 'Tâches',
  },
  recordTreatment: 'Noter un traitement',
  reason: {
    queenless: 'La colonie n’a pas de reine',
    chargedCells: 'Cellules royales occupées le %{date}',
    mayHaveSwarmed: 'Essaimage possible : le %{date}, sa balance a soudain perdu %{weight}',
    overdueTask: 'Une tâche est en retard',
    inspectionDue: 'Aucune visite depuis %{count} jours',
    foulbrood:
      'Suspicion de loque le %{date}. Prévenez les services vétérinaires, et ne faites entrer ni sortir ni abeilles, ni cadres, ni matériel.',
    planOverdue:
      'Aucun œuf noté depuis le %{date} (%{days} jours). Un cadre test dira s’il y a une reine.',
    readTestFrame:
      'Examinez le cadre test : des cellules royales signifient qu’il n’y a pas de reine',
    noQueenYet: 'Aucune nouvelle reine n’est encore notée',
    cells: {
      open: 'Cellules royales ouvertes le %{date} : l’essaim part vers l’operculation de la première',
      sealed:
        'Cellules royales operculées le %{date} : l’essaim est peut-être parti, ne les détruisez pas toutes',
    },
    lowStores: {
      one: '%{count} cadre de réserves le %{date}',
      other: '%{count} cadres de réserves le %{date}',
    },
    tooManyMites: {
      varroaCount: '%{value} varroas par jour le %{date}, au-dessus du seuil du mois (%{limit})',
      miteWash: '%{value} d’infestation le %{date}, au-dessus du seuil du mois (%{limit})',
    },
    unknownFeed: 'le nourrissement depuis n’est pas noté comme sirop, candi ou miel',
    noEggs: 'Pas d’œufs le %{first} ni le %{date}',
  },
  empty: {
    title: 'Pas encore de ruche',
    message: 'Ajoutez une ruche : elle apparaîtra ici avec ce qui demande votre attention.',
  },
  noMatch: {
    title: 'Aucune ruche ne correspond',
    message: 'Rien ne répond à cette recherche ou à ces filtres.',
    action: 'Voir toutes les ruches',
  },
  filter: {
    title: 'Filtres',
    allApiaries: 'Tous les ruchers',
    flag: 'Repère',
    notInspected: 'Sans visite depuis plus de (jours)',
    overdueTask: 'Avec une tâche en retard',
    clear: 'Réinitialiser',
    active: { one: '%{count} filtre', other: '%{count} filtres' },
    show: { one: 'Voir %{count} ruche', other: 'Voir %{count} ruches' },
  },
  form: {
    name: 'Nom',
    type: 'Type de ruche',
    origin: 'Origine de la colonie',
    established: 'Installée le',
    status: 'État',
    needsQueen:
      'Sa dernière reine n’est plus là. Choisissez Orpheline, puis ajoutez une reine dans Reine et colonie.',
    when: 'Quand',
    ofFirstColony: 'de sa première colonie',
    undoMove: 'Elle venait de là. Défaites son dernier déplacement dans l’historique.',
    undoMerge: 'Défaites d’abord sa réunion dans l’historique.',
  },
  delete: {
    action: 'Supprimer la ruche',
    title: 'Supprimer %{name} ?',
    message:
      'Ses visites, événements, reines, comptages, tâches et photos seront aussi supprimés. C’est irréversible.',
  },
  keep: {
    title: 'Garder son registre des traitements ?',
    dead: 'Marquer comme morte',
    sold: 'Marquer comme vendue',
    delete: 'Supprimer quand même',
    message: {
      one: 'Cette ruche a un traitement de moins de cinq ans, que la loi peut vous demander de conserver. Une ruche morte ou vendue garde son historique et n’est plus comptée.',
      other:
        'Cette ruche a %{count} traitements de moins de cinq ans, que la loi peut vous demander de conserver. Une ruche morte ou vendue garde son historique et n’est plus comptée.',
    },
  },
  correction: 'Une correction',
  moved: {
    question: 'Pourquoi un autre rucher ?',
    change: 'Un déplacement',
  },
  renamed: {
    question: 'Pourquoi un autre nom ?',
    change: 'Un nouveau nom',
  },
  revive: {
    question: 'Une erreur, ou de nouvelles abeilles ?',
    mistake: 'Une erreur',
    newBees: 'Nouvelles abeilles',
  },
  remedy: {
    clear: 'Lever la suspicion',
    flag: 'Changer le repère',
    inspect: 'Visiter maintenant',
    plan: 'Prévoir une reine',
    split: 'Diviser la colonie',
    feed: 'Noter un nourrissement',
    testFrame: 'Prévoir un cadre test',
    task: 'Ouvrir la tâche',
  },
  giveTestFrame: 'Donner un cadre test',
  clear: {
    title: 'Lever la suspicion de loque ?',
    message:
      'À faire quand les services vétérinaires ou une analyse l’ont écartée. La visite garde ce que vous avez vu.',
  },
}
