import type { Phrases } from '../phrases'

export const importing: Phrases['importing'] = {
  title: 'Importer',
  intro: 'Emportez votre historique. Vous voyez ce qui sera ajouté avant tout enregistrement.',
  sheet: {
    title: 'Un tableau',
    detail:
      'Un classeur .xlsx ou un fichier CSV de visites, traitements, comptages, reines ou autres fiches, avec des noms de colonnes comme Ruche et Date',
  },
  otherApp: {
    title: 'L’export d’une autre application',
    detail: 'Le fichier zip de hive-pal ou d’Openbeehive, avec ses photos',
  },
  archive: {
    title: 'Une archive Broodbook',
    detail: 'Le fichier zip d’un export. Il rétablit ce qui manque sans toucher au reste',
  },
  choose: 'Choisir un fichier',
  another: 'Importer un autre fichier',
  waiting: 'Le fichier laisse une question ouverte. Répondez-y pour voir ce qui sera ajouté.',
  strays: 'Ruches importées',
  willAdd: 'Sera ajouté',
  nothingNew: 'Rien à ajouter',
  newHives: 'Nouvelles ruches',
  newApiaries: 'Nouveaux ruchers',
  alreadyThere: { title: 'Déjà dans votre carnet', detail: 'Rien n’y est modifié' },
  first: 'Les premières fiches',
  check: {
    title: 'À vérifier',
    confirm: 'C’est exact',
    open: {
      one: '%{count} réponse à vérifier',
      other: '%{count} réponses à vérifier',
    },
  },
  topic: {
    title: 'Lecture du fichier',
    file: 'Lignes, dates et unités',
    columns: 'Colonnes',
    words: 'Mots et échelles',
  },
  knownHive: 'Ou l’une de vos ruches',
  filled: {
    title: 'Déjà importées',
    detail: 'Seuls leurs champs vides sont remplis',
  },
  outcome: {
    leftOut: 'Lignes écartées',
    notTaken: 'Différent dans votre carnet',
    inNote: 'Gardé dans la note',
    passedOver: 'Ignoré',
  },
  leftOutAdvice: 'Corrigez le fichier et importez-le de nouveau. Rien n’est ajouté deux fois.',
  addRecords: {
    one: 'Importer %{count} fiche',
    other: 'Importer %{count} fiches',
  },
  earlier: {
    title: 'Imports précédents',
    unnamed: 'Fichier importé',
    records: {
      one: '%{count} fiche',
      other: '%{count} fiches',
    },
  },
  undo: {
    action: 'Défaire cet import',
    title: 'Défaire cet import ?',
    confirm: 'Défaire l’import',
    removes: {
      one: '%{count} fiche sera supprimée, avec ses modifications ultérieures.',
      other: '%{count} fiches seront supprimées, avec leurs modifications ultérieures.',
    },
    places: 'Parmi elles : %{names}.',
    empties: {
      one: 'Ce qu’il a rempli est retiré de %{count} fiche.',
      other: 'Ce qu’il a rempli est retiré de %{count} fiches.',
    },
    keeps: 'Restent, car ils portent d’autres fiches : %{names}.',
    busy: 'Retrait de l’import…',
    done: 'L’import est défait.',
  },
  add: 'Importer',
  restore: 'Restaurer',
  adding: 'Ajout à votre carnet…',
  nothingAdded: 'Rien n’a été ajouté.',
  neverSynced:
    'Ce téléphone n’a pas fini sa première synchronisation. Si ces fiches sont déjà dans votre compte, attendez-la pour ne pas les avoir en double.',
  keeperDetails: 'Vos coordonnées pour le registre',
  photos: 'Photos',
  namesakes: {
    ask: 'Votre carnet contient déjà %{names}. Ceux de l’archive sont-ils les mêmes ?',
    same: 'Oui, les regrouper',
    apart: 'Non, garder les deux',
    means: {
      same: 'Les ruches de même nom n’en font plus qu’une, avec les fiches des deux. C’est définitif.',
      apart: 'Ceux de l’archive reçoivent un numéro après leur nom.',
    },
  },
  damagedPhotos: {
    one: '%{count} photo du fichier est endommagée ou trop grosse, et a été écartée.',
    other: '%{count} photos du fichier sont endommagées ou trop grosses, et ont été écartées.',
  },
  type: {
    apiary: 'Ruchers',
    hive: 'Ruches',
    queen: 'Reines',
    queenObservation: 'Observations des reines',
    inspection: 'Visites',
    event: 'Événements',
    varroaCount: 'Comptages varroa',
    miteWash: 'Échantillons d’abeilles',
    weighing: 'Pesées',
    queenPlan: 'Plans d’élevage',
    task: 'Tâches',
    chatMessage: 'Messages',
    boxChange: 'Changements de hausses',
    honeyLot: 'Lots de miel',
    honeyTake: 'Retraits de miel',
    apiaryNote: 'Notes de rucher',
  },
  done: {
    title: { one: '%{count} fiche importée', other: '%{count} fiches importées' },
    message: 'Tout est sur ce téléphone et sera synchronisé dès qu’il y aura du réseau.',
    action: 'Voir les ruchers',
  },
  unreadable: {
    foreign:
      'Ce n’est ni un classeur ni un export de Broodbook, hive-pal ou Openbeehive. Dans votre tableur, choisissez Enregistrer sous, puis « .xlsx » ou « CSV UTF-8 ».',
    damaged:
      'Cette archive est endommagée ou incomplète. Recopiez-la sur ce téléphone ou utilisez un autre export.',
    newer:
      'Cette archive vient d’une version plus récente de Broodbook. Mettez l’application à jour, puis réessayez.',
    tooLarge:
      'Une fois décompressée, cette archive est trop grosse : plus de %{megabytes} Mo de fiches, ou des photos démesurées.',
  },
}
