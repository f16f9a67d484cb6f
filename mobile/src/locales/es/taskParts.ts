import type { Phrases } from '../phrases'

export const taskParts: Phrases['taskParts'] = {
  title: 'Título',
  titlePrompt: '¿Qué hay que hacer?',
  due: 'Vence',
  reminder: {
    label: 'Recordatorio',
    none: 'Sin recordatorio',
    atTime: 'A la hora prevista',
    hourBefore: '1 hora antes',
    dayBefore: '1 día antes',
    past: 'La hora de este recordatorio ya ha pasado.',
    denied:
      'Los recordatorios están desactivados porque este teléfono no permite notificaciones de Broodbook. Tus tareas se guardan igualmente.',
    openSettings: 'Abrir ajustes del teléfono',
    off: 'Los recordatorios están desactivados en este teléfono.',
    switchOn: 'Activar',
  },
  repeat: {
    label: 'Repetición',
    none: 'No se repite',
    weekly: 'Cada semana',
    monthly: 'Cada mes',
  },
  when: {
    daysOverdue: { one: '%{count} día de retraso', other: '%{count} días de retraso' },
    since: 'venció hoy, %{time}',
    today: 'hoy, %{time}',
    tomorrow: 'mañana, %{time}',
  },
  target: {
    wholeApiary: 'Todo el colmenar',
    noMatch: 'No hay colmena ni colmenar con ese nombre.',
  },
  tick: 'Hecha: %{title}',
  done: 'Hecha · %{when}',
  noPass: 'Sin aplicación registrada · %{when}',
  undoPass: {
    title: '¿Eliminar esta aplicación?',
    message:
      'Desaparece del historial de sus colmenas y del registro de tratamientos, y su tarea vuelve a abrirse.',
  },
  completed: 'Tarea «%{title}» hecha',
  inDays: { one: 'Mañana', other: 'En %{count} días' },
  common: {
    cells: 'Buscar realeras',
    eggs: 'Buscar puesta',
    feed: 'Alimentar',
    super: 'Poner un alza',
    mites: 'Contar ácaros',
    honey: 'Cosechar miel',
  },
}
