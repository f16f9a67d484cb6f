import type { Phrases } from '../phrases'

export const boxes: Phrases['boxes'] = {
  title: 'Hausses et corps',
  broodBoxes: 'Corps',
  supers: 'Hausses',
  howMany: 'Combien',
  what: 'Ce qui a été fait',
  way: {
    on: 'Hausses posées',
    off: 'Hausses retirées',
    allOff: 'Toutes retirées',
    counted: 'Éléments comptés',
  },
  comesTo: {
    one: 'La ruche porte alors %{count} hausse.',
    other: 'La ruche porte alors %{count} hausses.',
  },
  haveNone: 'D’après vos fiches, sans hausse : %{names}.',
  leaveOut: { one: 'La retirer de la sélection', other: 'Les retirer de la sélection' },
  delete: {
    action: 'Supprimer l’entrée',
    title: 'Supprimer cette entrée ?',
    message: 'Les éléments de la ruche sont recalculés sans elle.',
  },
  when: 'Quand',
}
