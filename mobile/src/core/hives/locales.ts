import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    flag: 'Flag',
    flagNote: 'What for?',
    nameClash: 'Name used twice',
    inspected: 'Inspected %{when}',
    neverInspected: 'Not inspected yet',
  },
  de: {
    flag: 'Markierung',
    flagNote: 'Wofür?',
    nameClash: 'Name doppelt vergeben',
    inspected: 'Durchsicht %{when}',
    neverInspected: 'Noch keine Durchsicht',
  },
  fr: {
    flag: 'Repère',
    flagNote: 'Pour quoi ?',
    nameClash: 'Nom en double',
    inspected: 'Visitée %{when}',
    neverInspected: 'Pas encore visitée',
  },
  es: {
    flag: 'Marca',
    flagNote: '¿Para qué?',
    nameClash: 'Nombre repetido',
    inspected: 'Revisada %{when}',
    neverInspected: 'Aún sin revisar',
  },
})
