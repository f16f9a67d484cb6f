import type { Phrases } from '../phrases'

export const assistant: Phrases['assistant'] = {
  welcome: 'Chaque réponse vient de votre propre carnet et montre les fiches qui la fondent.',
  suggested: 'Même sans réseau',
  question: 'Question',
  placeholder: 'Votre question',
  send: 'Envoyer',
  retry: 'Réessayer',
  waiting: 'Recherche dans vos fiches…',
  unanswered: 'Cette question est restée sans réponse.',
  cited: 'D’après ces fiches',
  deleted: 'Cette fiche a été supprimée',
  more: '%{count} de plus',
  showAll: 'Voir toute la liste',
  askAbout: 'Question sur cette ruche',
  about: 'Sur %{name}',
  howIs: 'Comment va %{name} ?',
  earlier: 'Voir les messages précédents',
  empty: {
    title: 'Rien à demander pour l’instant',
    message: 'L’assistant répond à partir de vos fiches. Ajoutez d’abord un rucher et une ruche.',
    action: 'Aller aux ruchers',
  },
  consent: {
    title: 'Envoyer des fiches avec la question ?',
    message:
      'Une question saisie part vers votre serveur Broodbook avec jusqu’à 12 mois de fiches et de notes, pour les ruches nommées ou sinon pour toutes. Le serveur peut les transmettre à un modèle de langage choisi par son responsable. Les coordonnées et les photos ne sont pas envoyées. Votre accord ne sera pas redemandé.',
  },
  clear: {
    action: 'Effacer la conversation',
    title: 'Supprimer cette conversation ?',
    message:
      'Toutes les questions et réponses disparaissent, sur tous vos téléphones. Vos fiches restent.',
  },
  topic: {
    attention: 'À surveiller',
    tasksDue: 'Cette semaine',
    queenNotSeen: 'Reine non vue',
    swarmSigns: 'Essaimage',
    miteLoad: 'Varroa',
    lastVisit: 'Dernière visite',
    withdrawal: 'Temps d’attente',
    weightChange: 'Poids',
    harvest: 'Récolte',
    feed: 'Nourrissement',
    queenAges: 'Âge des reines',
  },
}
