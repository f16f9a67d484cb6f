import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    chooseAll: 'Select all',
    chooseNone: 'Select none',
    chosen: {
      all: { one: '%{count} hive', other: 'All %{count} hives' },
      some: '%{count} of %{total} hives',
    },
    flag: 'Flag',
    flagNote: 'What for?',
    nameClash: 'Name used twice',
    inspected: 'Inspected %{when}',
    neverInspected: 'Not inspected yet',
  },
  de: {
    chooseAll: 'Alle',
    chooseNone: 'Keines',
    chosen: {
      all: { one: '%{count} Volk', other: 'Alle %{count} Völker' },
      some: '%{count} von %{total} Völkern',
    },
    flag: 'Markierung',
    flagNote: 'Wofür?',
    nameClash: 'Name doppelt vergeben',
    inspected: 'Durchsicht %{when}',
    neverInspected: 'Noch keine Durchsicht',
  },
  fr: {
    chooseAll: 'Toutes',
    chooseNone: 'Aucune',
    chosen: {
      all: { one: '%{count} ruche', other: 'Les %{count} ruches' },
      some: '%{count} sur %{total} ruches',
    },
    flag: 'Repère',
    flagNote: 'Pour quoi ?',
    nameClash: 'Nom en double',
    inspected: 'Visitée %{when}',
    neverInspected: 'Pas encore visitée',
  },
  es: {
    chooseAll: 'Todas',
    chooseNone: 'Ninguna',
    chosen: {
      all: { one: '%{count} colmena', other: 'Las %{count} colmenas' },
      some: '%{count} de %{total} colmenas',
    },
    flag: 'Marca',
    flagNote: '¿Para qué?',
    nameClash: 'Nombre repetido',
    inspected: 'Revisada %{when}',
    neverInspected: 'Aún sin revisar',
  },
})
