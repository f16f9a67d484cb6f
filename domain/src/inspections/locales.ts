import { phrasebook } from '../language'

export const findingPhrases = phrasebook({
  en: {
    queen: { yes: 'queen seen', no: 'queen not seen', unknown: 'queen unknown' },
    eggs: 'eggs seen',
    noEggs: 'no eggs',
    brood: 'brood %{count} of 5',
    bees: { one: '%{count} frame of bees', other: '%{count} frames of bees' },
    stores: { one: '%{count} frame of stores', other: '%{count} frames of stores' },
    temperament: 'calm %{count} of 5',
  },
  de: {
    queen: { yes: 'Königin gesehen', no: 'Königin nicht gesehen', unknown: 'Königin unklar' },
    eggs: 'Stifte gesehen',
    noEggs: 'keine Stifte',
    brood: 'Brutbild %{count} von 5',
    bees: { one: '%{count} besetzte Wabe', other: '%{count} besetzte Waben' },
    stores: { one: '%{count} Futterwabe', other: '%{count} Futterwaben' },
    temperament: 'Sanftmut %{count} von 5',
  },
  fr: {
    queen: { yes: 'reine vue', no: 'reine non vue', unknown: 'reine incertaine' },
    eggs: 'œufs vus',
    noEggs: 'pas d’œufs',
    brood: 'couvain %{count} sur 5',
    bees: { one: '%{count} cadre d’abeilles', other: '%{count} cadres d’abeilles' },
    stores: { one: '%{count} cadre de réserves', other: '%{count} cadres de réserves' },
    temperament: 'douceur %{count} sur 5',
  },
  es: {
    queen: { yes: 'reina vista', no: 'reina no vista', unknown: 'reina sin confirmar' },
    eggs: 'huevos vistos',
    noEggs: 'sin huevos',
    brood: 'cría %{count} de 5',
    bees: { one: '%{count} cuadro de abejas', other: '%{count} cuadros de abejas' },
    stores: { one: '%{count} cuadro de reservas', other: '%{count} cuadros de reservas' },
    temperament: 'mansedumbre %{count} de 5',
  },
})
