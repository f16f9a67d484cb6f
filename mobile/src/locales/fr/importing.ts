import type { Phrases } from '../phrases'

export const importing: Phrases['importing'] = {
  title: 'Importer',
  intro: 'Emportez votre historique. Vous voyez ce qui sera ajouté avant tout enregistrement.',
  sheet: {
    title: 'Un tableau',
    detail:
      'Ruches, visites, traitements, nourrissements ou récoltes, au format « CSV UTF-8 », avec des noms de colonnes comme Ruche et Date',
  },
  archive: {
    title: 'Une archive Broodbook',
    detail: 'Le fichier zip d’un export. Il rétablit ce qui manque sans toucher au reste',
  },
  choose: 'Choisir un fichier',
  another: 'Importer un autre fichier',
  waiting: 'Le fichier laisse une question ouverte. Répondez-y pour voir ce qui sera ajouté.',
  columns: {
    title: 'Colonnes et unités',
    kind: 'Le fichier contient',
    unit: 'Unité du fichier',
    litres: 'litres',
    absent: 'Absent du fichier',
    unnamed: 'Colonne %{number}',
    unread: {
      one: 'Cette colonne n’est pas importée : %{names}',
      other: 'Ces colonnes ne sont pas importées : %{names}',
    },
  },
  apiary: { label: 'Rucher des lignes qui n’en ont pas', byName: 'Trouver la ruche par son nom' },
  strays: 'Ruches importées',
  willAdd: 'Sera ajouté',
  nothingNew: 'Rien à ajouter',
  newHives: 'Nouvelles ruches',
  newApiaries: 'Nouveaux ruchers',
  alreadyThere: { title: 'Déjà dans votre journal', detail: 'Rien n’y est modifié' },
  leftOut: {
    title: 'Lignes écartées',
    detail: 'Corrigez le fichier et importez-le de nouveau. Rien n’est ajouté deux fois.',
  },
  sample: 'Lecture de la ligne %{line}',
  add: 'Importer',
  addRows: { one: 'Importer %{count} ligne', other: 'Importer %{count} lignes' },
  addGoodRows: {
    one: 'Importer %{count} ligne valide',
    other: 'Importer %{count} lignes valides',
  },
  restore: 'Restaurer',
  adding: 'Ajout à votre journal…',
  nothingAdded: 'Rien n’a été ajouté.',
  neverSynced:
    'Ce téléphone n’a pas fini sa première synchronisation. Si ces fiches sont déjà dans votre compte, attendez-la pour ne pas les avoir en double.',
  photos: 'Photos',
  type: {
    apiary: 'Ruchers',
    hive: 'Ruches',
    queen: 'Reines',
    queenObservation: 'Observations des reines',
    inspection: 'Visites',
    event: 'Événements',
    varroaCount: 'Comptages varroa',
    miteWash: 'Échantillons d’abeilles',
    task: 'Tâches',
    chatMessage: 'Messages',
    boxChange: 'Changements de hausses',
  },
  done: {
    title: { one: '%{count} fiche ajoutée', other: '%{count} fiches ajoutées' },
    message: 'Tout est sur ce téléphone et sera synchronisé dès qu’il y aura du réseau.',
    action: 'Voir les ruchers',
  },
  unreadable: {
    foreign:
      'Ce n’est ni un fichier CSV ni une archive Broodbook. Dans votre tableur, choisissez Enregistrer sous, puis « CSV UTF-8 ».',
    damaged:
      'Cette archive est endommagée ou incomplète. Recopiez-la sur ce téléphone ou utilisez un autre export.',
    newer:
      'Cette archive vient d’une version plus récente de Broodbook. Mettez l’application à jour, puis réessayez.',
    tooLarge:
      'Une fois décompressée, cette archive est trop grosse : plus de %{megabytes} Mo de fiches, ou des photos démesurées.',
  },
}
