import type { Phrases } from '../phrases'

export const batch: Phrases['batch'] = {
  title: 'Plusieurs ruches',
  labels: 'Imprimer des étiquettes',
  when: 'Quand',
  job: {
    treatment: 'Traiter',
    feeding: 'Nourrir',
    harvest: 'Récolter',
    move: 'Déplacer',
    flag: 'Poser un repère',
    task: 'Une tâche pour chacune',
  },
  save: { one: 'Enregistrer pour %{count} ruche', other: 'Enregistrer pour %{count} ruches' },
  saved: { one: 'Enregistré pour %{count} ruche', other: 'Enregistré pour %{count} ruches' },
  doseIsEach: 'La dose et la quantité s’entendent par ruche.',
  amountIs: 'La quantité s’entend',
  forEach: 'Par ruche',
  inTotal: 'Au total',
  eachAndTotal: '%{each} par ruche, %{total} au total.',
  moveTo: 'Vers le rucher',
  noOtherApiary: 'Ajoutez d’abord un autre rucher.',
  clashes: 'Nom déjà utilisé là-bas : %{names}. Renommez ces ruches ou retirez-les.',
  chooseFlag: 'Choisissez un repère',
  replacesFlags: {
    one: 'Cela remplace %{count} repère :',
    other: 'Cela remplace %{count} repères :',
  },
}
