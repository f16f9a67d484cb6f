import type { Phrases } from '../phrases'

export const sync: Phrases['sync'] = {
  title: 'Synchronisation',
  syncNow: 'Synchroniser',
  howItWorks:
    'Tout est d’abord enregistré sur ce téléphone, puis envoyé automatiquement dès que Broodbook est ouvert et a du réseau.',
  standing: {
    failed: {
      one: '%{count} modification non synchronisée',
      other: '%{count} modifications non synchronisées',
    },
    full: 'Téléphone trop plein pour synchroniser',
    mismatch: 'Pas de synchro : application ou serveur à mettre à jour',
    offline: 'Hors ligne · enregistré sur ce téléphone',
    paused: 'Synchro en pause, nouvel essai à venir',
    fetching: 'Chargement de votre carnet · %{percent} %',
    photosStuck: 'Les photos ne passent pas',
    syncing: 'Synchro en cours',
    synced: 'Tout est synchronisé',
  },
  waiting: 'Reste à envoyer : %{what}',
  records: { one: '%{count} fiche', other: '%{count} fiches' },
  photos: { one: '%{count} photo', other: '%{count} photos' },
  mites: { one: '%{count} varroa', other: '%{count} varroas' },
  lastSynced: 'Dernière synchro : %{day}, %{time}',
  neverSynced: 'Pas encore synchronisé',
  refused: {
    one: 'Le serveur a refusé une modification. Elle reste sur ce téléphone.',
    other: 'Le serveur a refusé %{count} modifications. Elles restent sur ce téléphone.',
  },
  review: 'Voir',
  needsYou: 'À vous de décider',
  reason: {
    changedLater: 'Suppression refusée : un autre téléphone y a écrit depuis.',
    hasHives: 'Suppression refusée : il y reste des ruches.',
    notDeleted: 'Suppression refusée par le serveur.',
    apiaryGone: 'Son rucher n’est plus dans le carnet.',
    hiveGone: 'Sa ruche n’est plus dans le carnet.',
    queenGone: 'Sa reine n’est plus dans le carnet.',
    deleted: 'Fiche modifiée ici, mais supprimée sur un autre téléphone.',
    invalid: 'Le serveur a refusé l’une de ses valeurs.',
    overQuota:
      'Votre compte est plein sur le serveur, donc ceci n’est que sur ce téléphone. Supprimez d’anciennes fiches ou demandez plus d’espace à son responsable, puis réessayez.',
    parentUnsent: 'La fiche dont elle dépend manque sur le serveur.',
    other: 'Le serveur a refusé cette fiche.',
  },
  retryAll: 'Tout réessayer',
  nowhere: 'Aucune destination pour l’instant. Créez-en une, puis revenez ici.',
  fix: 'Corriger',
  keep: 'Conserver',
  deleteAnyway: 'Supprimer quand même',
  saveAsNew: 'Recréer',
  moveToHive: 'Changer de ruche',
  moveToApiary: 'Changer de rucher',
  insist: {
    title: 'Supprimer quand même ?',
    message: 'Ce que l’autre téléphone a ajouté sera aussi supprimé.',
  },
  unseen: {
    title: 'Ajouté ou modifié depuis :',
    more: { one: 'et %{count} autre fiche', other: 'et %{count} autres fiches' },
  },
  lostText: {
    reason:
      'Deux téléphones ont écrit ici, et le texte le plus récent est resté. Celui-ci a été remplacé :',
    recordGone: 'Ce texte a été remplacé par un plus récent, et sa fiche a été supprimée depuis :',
    kept: 'Texte actuel : %{text}',
    add: 'L’ajouter à la note',
    use: 'Utiliser ce texte',
    tooLong: 'La note est trop longue pour l’ajouter. Raccourcissez-la, puis réessayez.',
  },
  discard: {
    action: 'Abandonner',
    title: 'Abandonner cette modification ?',
    message: 'Elle n’existe que sur ce téléphone et ne pourra pas être récupérée.',
    withOthers: {
      one: 'La fiche qui en dépend sera aussi perdue, définitivement.',
      other: 'Les %{count} fiches qui en dépendent seront aussi perdues, définitivement.',
    },
  },
  photo: {
    title: 'Photo',
    reason: 'Le serveur l’a refusée : elle n’est que sur ce téléphone.',
    keep: 'Ne pas envoyer',
    tooLarge:
      'Le serveur juge les photos trop lourdes. Demandez à son responsable d’autoriser des envois plus gros. Elles restent sur ce téléphone.',
    serverFails:
      'Le serveur n’arrive pas à recevoir les photos. Elles restent sur ce téléphone et Broodbook réessaie.',
    weakSignal:
      'Les photos demandent peut-être un meilleur réseau. Elles restent sur ce téléphone et Broodbook réessaie.',
  },
  draft: {
    title: '%{title} (brouillon)',
    moved: 'Brouillon déplacé. Ouvrez ici son formulaire pour le terminer.',
    occupied:
      'Non déplacé : un brouillon du même type y attend. Terminez-le ou abandonnez-le d’abord.',
  },
  secondQueen: {
    title: 'Cette ruche a déjà une reine',
    replaces: 'Sa reine de %{year} sera notée comme remplacée.',
    joinsPast:
      'Sa reine de %{year} est arrivée après et reste. Celle-ci sera notée comme remplacée.',
    action: 'La déplacer',
  },
}
