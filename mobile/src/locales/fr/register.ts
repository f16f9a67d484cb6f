import type { Phrases } from '../phrases'

export const register: Phrases['register'] = {
  allApiaries: 'Tous les ruchers',
  complete: 'Chaque entrée comporte toutes les mentions obligatoires.',
  onlyIncomplete: 'N’afficher que celles-ci',
  showAll: 'Tout afficher',
  incomplete: {
    one: '%{count} entrée à compléter. Touchez-la pour l’ouvrir.',
    other: '%{count} entrées à compléter. Touchez-en une pour l’ouvrir.',
  },
  withdrawal: 'attente jusqu’au %{day}',
  missing: 'Il manque : %{fields}',
  saveFor: {
    one: 'Enregistrer pour %{count} ruche',
    other: 'Enregistrer pour %{count} ruches',
  },
  moreDetails: 'Autres informations',
  otherPasses: {
    title: 'Aussi pour les autres passages',
    detail: 'Ne complète que ce qui leur manque',
  },
  wholeEntry: 'Ouvrir toute la fiche',
  keeper: {
    title: 'Vos coordonnées',
    empty: 'Nom, adresse et numéro d’apiculteur, pour le registre imprimé',
    name: 'Nom',
    address: 'Adresse',
  },
  marks: {
    title: 'Signaler ce qui manque',
    detail: 'Ce qu’exige le droit de l’UE',
  },
  csv: 'CSV',
  pdf: 'Partager le PDF',
  empty: {
    title: 'Aucun traitement pour l’instant',
    message: 'Notez un traitement sur une ruche : il apparaîtra ici, prêt pour un contrôle.',
    action: 'Choisir une ruche',
  },
}
