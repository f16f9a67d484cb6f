import type { Phrases } from '../phrases'

export const events: Phrases['events'] = {
  add: 'Evento',
  whatHappened: '¿Qué ha pasado?',
  means: {
    colonyChange: 'División, fusión, nueva reina, muerte',
    varroaCount: 'En la bandeja, bajo la colmena',
    miteWash: 'En una muestra de abejas',
  },
  when: 'Cuándo',
  open: 'Abrir %{name}',
  underTreatment:
    'En tratamiento con %{product} hasta el %{lastDay}. Sin cosecha hasta el %{end}, incluido.',
  underWithdrawal: 'En tiempo de espera tras %{product}. Sin cosecha hasta el %{end}, incluido.',
  needsProfile: 'La otra colmena lleva fichas de reina. Crea primero la ficha de esta reina.',
  split: {
    title: 'Dividir',
    detail: 'Parte de la colonia forma otra colmena',
    into: 'Las abejas van a',
    newHive: 'Una colmena nueva',
    name: 'Nombre de la nueva colmena',
    otherQueen: '¿Y la reina de %{name}?',
    sheStays: 'Se queda',
    sheGoes: 'Ya no está',
    oneQueen: 'Esa colmena tendría dos reinas',
    queen: 'La reina va a',
    theNewHive: 'La colmena nueva, %{name}',
  },
  merge: {
    title: 'Fusionar',
    detail: 'Esta colonia se une a otra',
    needsHive: 'Hace falta otra colmena viva',
    into: 'Colmena receptora',
    queen: '¿Qué reina se queda?',
    queenOf: 'Reina de %{name}',
    noQueen: 'Ninguna',
    effect: '%{name} quedará como fusionada y conservará su historial.',
  },
  requeen: { title: 'Cambiar la reina', detail: 'Entra una nueva reina' },
  moved: {
    title: 'Trasladar',
    detail: 'La colmena va a otro colmenar',
    needsApiary: 'Hace falta otro colmenar',
    to: 'Al colmenar',
    name: 'Su nombre allí',
  },
  died: {
    title: 'Colonia muerta',
    detail: 'Cierra la colmena y conserva su historial',
    effect: '%{name} y su reina quedarán como muertas. Su historial se conserva.',
  },
  delete: {
    action: 'Eliminar evento',
    title: '¿Eliminar este evento?',
    message: 'Su nota y sus fotos se eliminan con él.',
    treatment:
      'También desaparece del registro de tratamientos, que la ley pide guardar cinco años.',
    colonyChange: 'Solo se elimina esta entrada. Las colmenas y sus reinas quedan como están.',
  },
  hidesTasks: {
    one: 'Su tarea pendiente se ocultará.',
    other: 'Sus %{count} tareas pendientes se ocultarán.',
  },
  sold: {
    title: 'Colonia vendida',
    detail: 'La colonia se cede y no cuenta como baja',
    effect: '%{name} y su reina quedarán como vendidas. Su historial se conserva.',
  },
  restocked: {
    notice: 'Esta colmena ya no tiene colonia. Su historial se conserva.',
    offer: 'Repoblar la colmena',
    title: 'Repoblar',
    detail: 'Una colonia nueva ocupa esta colmena',
  },
}
