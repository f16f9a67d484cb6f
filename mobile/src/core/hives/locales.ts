import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    needsApiary: {
      title: 'Add an apiary first',
      message: 'Hives and tasks belong to an apiary.',
      action: 'Add apiary',
    },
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
    needsApiary: {
      title: 'Lege zuerst einen Stand an',
      message: 'Völker und Aufgaben gehören zu einem Stand.',
      action: 'Stand anlegen',
    },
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
    needsApiary: {
      title: 'Ajoutez d’abord un rucher',
      message: 'Les ruches et les tâches dépendent d’un rucher.',
      action: 'Ajouter un rucher',
    },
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
    needsApiary: {
      title: 'Añade primero un colmenar',
      message: 'Las colmenas y las tareas pertenecen a un colmenar.',
      action: 'Añadir colmenar',
    },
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
