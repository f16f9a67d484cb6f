import type { Phrases } from '../phrases'

export const events: Phrases['events'] = {
  add: 'Événement',
  whatHappened: 'Que s’est-il passé ?',
  means: {
    colonyChange: 'Division, réunion, remérage, mort',
    varroaCount: 'Sur le lange, sous la ruche',
    miteWash: 'Sur un échantillon d’abeilles',
  },
  when: 'Quand',
  open: 'Ouvrir %{name}',
  underTreatment:
    'En traitement jusqu’au %{lastDay} (%{product}). Pas de récolte jusqu’au %{end} inclus.',
  underWithdrawal: 'Temps d’attente après %{product}. Pas de récolte jusqu’au %{end} inclus.',
  needsProfile: 'L’autre ruche a des fiches de reine. Créez d’abord la fiche de cette reine.',
  split: {
    title: 'Diviser',
    detail: 'Une partie de la colonie forme une autre ruche',
    into: 'Les abeilles vont dans',
    newHive: 'Une nouvelle ruche',
    name: 'Nom de la nouvelle ruche',
    otherQueen: 'Et la reine de %{name} ?',
    sheStays: 'Elle reste',
    sheGoes: 'Elle n’y est plus',
    oneQueen: 'Cette ruche aurait deux reines',
    queen: 'La reine va dans',
    theNewHive: 'La nouvelle ruche, %{name}',
  },
  merge: {
    title: 'Réunir',
    detail: 'Cette colonie en rejoint une autre',
    needsHive: 'Il faut une deuxième ruche vivante',
    into: 'Ruche d’accueil',
    queen: 'Quelle reine reste ?',
    queenOf: 'Reine de %{name}',
    noQueen: 'Aucune',
    effect: '%{name} sera marquée comme réunie et gardera son historique.',
  },
  requeen: { title: 'Remérer', detail: 'Une nouvelle reine prend la suite' },
  moved: {
    title: 'Déplacer',
    detail: 'La ruche part dans un autre rucher',
    needsApiary: 'Il faut un deuxième rucher',
    to: 'Vers le rucher',
    name: 'Son nom là-bas',
  },
  died: {
    title: 'Colonie morte',
    detail: 'Clôt la ruche et garde son historique',
    effect: '%{name} et sa reine seront marquées comme mortes. Leur historique reste.',
  },
  delete: {
    action: 'Supprimer l’événement',
    title: 'Supprimer cet événement ?',
    message: 'Sa note et ses photos seront supprimées aussi.',
    treatment:
      'Il disparaîtra aussi du registre des traitements, que la loi demande de garder cinq ans.',
    colonyChange:
      'Seule cette entrée disparaît. Les ruches et leurs reines restent telles quelles.',
  },
  hidesTasks: {
    one: 'Sa tâche en cours sera masquée.',
    other: 'Ses %{count} tâches en cours seront masquées.',
  },
  sold: {
    title: 'Colonie vendue',
    detail: 'La colonie est cédée, sans compter comme perte',
    effect: '%{name} et sa reine seront marquées comme vendues. Leur historique reste.',
  },
  restocked: {
    notice: 'Cette ruche n’a plus de colonie. Son historique est conservé.',
    offer: 'Repeupler la ruche',
    title: 'Repeupler',
    detail: 'Une nouvelle colonie s’installe dans cette ruche',
  },
}
