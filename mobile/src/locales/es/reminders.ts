import type { Phrases } from '../phrases'

export const reminders: Phrases['reminders'] = {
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
}
