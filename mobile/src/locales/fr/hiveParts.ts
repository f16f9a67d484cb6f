import type { Phrases } from '../phrases'

export const hiveParts: Phrases['hiveParts'] = {
  needsApiary: {
    title: 'Ajoutez d’abord un rucher',
    message: 'Les ruches et les tâches dépendent d’un rucher.',
    action: 'Ajouter un rucher',
  },
  chosen: {
    all: { one: '%{count} ruche', other: 'Les %{count} ruches' },
    some: '%{count} sur %{total} ruches',
  },
  flag: 'Repère',
  flagNote: 'Pour quoi ?',
  nameClash: 'Nom en double',
  inspected: 'Visitée %{when}',
  neverInspected: 'Pas encore visitée',
  deathCause: 'Cause',
  unknownCause: 'Inconnue',
  newBeesOrigin: 'Origine des nouvelles abeilles',
  chooseAll: 'Toutes',
  chooseNone: 'Aucune',
  noMatch: 'Aucune ruche ne porte ce nom.',
  range: {
    fill: 'Cocher de %{first} à %{last}',
    hint: 'Pour une série, cochez la première et la dernière.',
  },
  foulbrood: {
    title: 'Déplacer des abeilles malgré la loque suspectée ?',
    message:
      'La loque est suspectée dans %{names}. Déplacer des abeilles, des cadres ou du matériel peut la propager.',
    save: 'Enregistrer quand même',
  },
}
