import type { Phrases } from '../phrases'

export const putAway: Phrases['putAway'] = {
  title: 'Archivé',
  detail: 'Il quitte votre liste et garde son historique. Il y revient avec des abeilles.',
  notice: 'Ce rucher est archivé.',
  bringBack: 'Le rétablir',
  some: { one: '%{count} rucher archivé', other: '%{count} ruchers archivés' },
}
