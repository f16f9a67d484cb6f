import type { Phrases } from '../phrases'

export const reminders: Phrases['reminders'] = {
  channel: 'Rappels de tâches',
  due: {
    today: 'À faire aujourd’hui à %{time}',
    tomorrow: 'À faire demain à %{time}',
    later: 'À faire le %{day} à %{time}',
  },
  many: '%{count} tâches à faire',
  others: { one: 'et %{count} autre', other: 'et %{count} autres' },
  lastToFit: 'Ouvrez Broodbook pour recevoir les rappels suivants.',
  failed: 'Vos rappels n’ont pas pu être programmés. Fermez Broodbook, puis rouvrez-le.',
  switch: { title: 'Notifications', detail: 'Rappels de tâches sur ce téléphone' },
  denied: {
    title: 'Bloquées par ce téléphone',
    detail: 'Autorisez les notifications de Broodbook dans les réglages du téléphone.',
  },
  exact: {
    title: 'Recevoir les rappels à l’heure',
    detail:
      'Android peut les retarder tant que « Alarmes et rappels » n’est pas autorisé pour Broodbook.',
  },
}
