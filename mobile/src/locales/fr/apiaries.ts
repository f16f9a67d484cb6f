import type { Phrases } from '../phrases'

export const apiaries: Phrases['apiaries'] = {
  add: 'Ajouter un rucher',
  new: 'Nouveau rucher',
  edit: 'Modifier le rucher',
  yours: 'Vos ruchers',
  addHive: 'Ajouter une ruche',
  hivesTitle: 'Ruches',
  hives: { one: '%{count} ruche', other: '%{count} ruches' },
  needy: { one: '%{count} ruche à surveiller', other: '%{count} ruches à surveiller' },
  flagged: { one: '%{count} avec repère', other: '%{count} avec repère' },
  winterRest: 'Hivernage',
  winterRestNotice: 'Hivernage : aucune visite n’est attendue ici.',
  counts: { attention: 'À surveiller', due: 'Cette semaine', colonies: 'Colonies' },
  empty: {
    title: 'Ajoutez votre premier rucher',
    message: 'Un rucher est un lieu où se trouvent vos ruches, comme le jardin ou un verger.',
  },
  firstHive: {
    title: 'Ajoutez maintenant vos ruches',
    message: 'Chaque ruche garde l’histoire de la colonie qui l’habite.',
  },
  noHives: {
    title: 'Pas de ruche ici',
    message: 'Ajoutez une ruche pour commencer son suivi.',
  },
  form: {
    name: 'Nom',
    nameInUse: 'Vous avez déjà un rucher nommé %{name}.',
    lat: 'Latitude',
    lon: 'Longitude',
    notes: 'Notes',
    winterRest: 'Aucune visite n’est attendue pendant ce temps.',
    restUntil: 'Dernier jour d’hivernage',
    winterTarget: 'Réserves d’hiver par ruche',
    usually: '%{weight} par défaut',
  },
  location: {
    title: 'Position',
    purpose: 'pour la météo et les saisons',
    use: 'Utiliser ma position',
    stillSearching: 'Enregistrer sans attendre votre position ?',
    denied: 'La localisation n’est pas autorisée. Vous pouvez saisir ou coller les coordonnées.',
    unavailable: 'Le téléphone ne trouve pas sa position. Réessayez ou saisissez les coordonnées.',
  },
  delete: {
    action: 'Supprimer le rucher',
    title: 'Supprimer %{name} ?',
    message: 'Ses notes et ses tâches seront aussi supprimées. C’est irréversible.',
    blocked: {
      one: 'Ce rucher a encore une ruche. Déplacez-la ou supprimez-la d’abord.',
      other: 'Ce rucher a encore %{count} ruches. Déplacez-les ou supprimez-les d’abord.',
    },
  },
  reports: {
    title: 'Bilans',
    all: 'Saison, traitements, miel, colonies',
    season: 'Bilan de la saison',
    register: 'Registre des traitements',
  },
  restsUntil: 'Hivernage jusqu’au %{date} : aucune visite n’est attendue ici.',
}
