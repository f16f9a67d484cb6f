import type { Phrases } from '../phrases'

export const raising: Phrases['raising'] = {
  leftWith: '¿Con qué se queda %{name}?',
  noPlan: 'Sin plan',
  choose: 'Elige una opción',
  since: 'Desde',
  remind: 'Recordarme cada paso',
  day: 'día %{count}',
  to: 'hasta el %{date}',
  done: 'hecho',
  leaveShutTo: 'No abrir hasta el %{date}',
  whileSheMates: 'No abrir mientras se fecunda',
  whileSheSettles: 'No abrir mientras la aceptan',
  emerges: 'Hacia el %{date} debería haber nacido.',
  weather: 'El frío o la lluvia retrasan la fecundación.',
  note: {
    leaveOneCell: 'Deja una buena realera y quita las demás. No sacudas su cuadro.',
    removeNewCells: 'Quita las realeras empezadas desde entonces y deja la que elegiste.',
    checkCage: 'Comprueba que ha salido de la jaula y vuelve a cerrar.',
    lookForEggs: 'El mal tiempo puede retrasarla una semana o más.',
    testFrame:
      'Pon un cuadro con huevos de una colonia sana y míralo 5 días después. Si tiene realeras, no hay reina.',
  },
  ifLate: 'Con más de %{count} días de retraso, no abras.',
  sighted: {
    queen: 'El %{date} se vio una reina, y aún no tiene ficha',
    eggs: 'El %{date} se vieron huevos, y su reina aún no tiene ficha',
  },
  needsProfile: 'Reina sin ficha',
  addProfile: 'Crear su ficha',
  profileAdded: 'Ficha creada',
  delete: {
    action: 'Eliminar el plan',
    title: '¿Eliminar este plan?',
    message: 'Sus tareas pendientes se eliminan también. Las colmenas y sus reinas no cambian.',
  },
}
