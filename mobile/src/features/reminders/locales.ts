import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    channel: 'Task reminders',
    due: {
      today: 'Due today at %{time}',
      tomorrow: 'Due tomorrow at %{time}',
      later: 'Due on %{day} at %{time}',
    },
    many: '%{count} tasks to do',
    others: { one: 'and %{count} more', other: 'and %{count} more' },
    lastToFit: 'Open Broodbook to get your later reminders.',
    failed: 'Your reminders could not be set. Close Broodbook and open it again.',
    switch: { title: 'Notifications', detail: 'Task reminders on this phone' },
    denied: {
      title: 'Blocked by this phone',
      detail: 'Allow notifications from Broodbook in the phone’s settings.',
    },
    exact: {
      title: 'Get reminders on time',
      detail: 'Android can show them late until you allow “Alarms & reminders” for Broodbook.',
    },
  },
  de: {
    channel: 'Erinnerungen an Aufgaben',
    due: {
      today: 'Heute um %{time} fällig',
      tomorrow: 'Morgen um %{time} fällig',
      later: 'Am %{day} um %{time} fällig',
    },
    many: '%{count} Aufgaben stehen an',
    others: { one: 'und %{count} weitere', other: 'und %{count} weitere' },
    lastToFit: 'Öffne Broodbook, um auch spätere Erinnerungen zu erhalten.',
    failed:
      'Deine Erinnerungen konnten nicht gestellt werden. Schließe Broodbook und öffne es erneut.',
    switch: { title: 'Mitteilungen', detail: 'Erinnerungen an Aufgaben auf diesem Handy' },
    denied: {
      title: 'Von diesem Handy blockiert',
      detail: 'Erlaube Mitteilungen von Broodbook in den Handy-Einstellungen.',
    },
    exact: {
      title: 'Pünktlich erinnert werden',
      detail:
        'Android kann sich verspäten, bis du „Wecker und Erinnerungen“ für Broodbook erlaubst.',
    },
  },
  fr: {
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
        'Android peut les retarder tant que « Alarmes et rappels » n’est pas autorisé pour Broodbook.',
    },
  },
  es: {
    channel: 'Recordatorios de tareas',
    due: {
      today: 'Vence hoy, %{time}',
      tomorrow: 'Vence mañana, %{time}',
      later: 'Vence el %{day}, %{time}',
    },
    many: '%{count} tareas pendientes',
    others: { one: 'y %{count} más', other: 'y %{count} más' },
    lastToFit: 'Abre Broodbook para recibir los siguientes recordatorios.',
    failed: 'No se han podido programar tus recordatorios. Cierra Broodbook y vuelve a abrirlo.',
    switch: { title: 'Notificaciones', detail: 'Recordatorios de tareas en este teléfono' },
    denied: {
      title: 'Bloqueadas por este teléfono',
      detail: 'Permite las notificaciones de Broodbook en los ajustes del teléfono.',
    },
    exact: {
      title: 'Recibir los recordatorios a tiempo',
      detail:
        'Android puede retrasarlos hasta que permitas «Alarmas y recordatorios» para Broodbook.',
    },
  },
})
