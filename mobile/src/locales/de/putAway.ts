import type { Phrases } from '../phrases'

export const putAway: Phrases['putAway'] = {
  title: 'Stillgelegt',
  detail: 'Der Stand verlässt die Liste und behält seinen Verlauf. Mit Bienen kehrt er zurück.',
  notice: 'Dieser Stand ist stillgelegt.',
  bringBack: 'Zurückholen',
  some: { one: '%{count} stillgelegter Stand', other: '%{count} stillgelegte Stände' },
}
