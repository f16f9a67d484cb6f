import type { Phrases } from '../phrases'

export const acts: Phrases['acts'] = {
  sameVisit: 'En la misma visita: %{parts}. Una nueva fecha lo mueve todo.',
  onlyInspection: 'Su nota y sus fotos se eliminan con ella. El resto de la visita se conserva.',
  newLife:
    '%{name} conserva su nombre y su etiqueta, y empieza una colonia nueva. Las observaciones, las reinas, la marca y las tareas de la anterior no se heredan.',
  scope: {
    label: 'Aplicar a',
    thisHive: 'Esta colmena',
    all: 'Las %{count} colmenas',
  },
  undo: {
    title: '¿Deshacer esto?',
    confirm: 'Deshacer',
    all: 'Deshacer en las %{count}',
    visit: 'Deshacer toda la visita',
    split: 'Deshacer la división',
    merge: 'Deshacer la fusión',
    requeen: 'Deshacer el cambio de reina',
    moved: 'Deshacer el traslado',
    died: 'Deshacer la baja',
    sold: 'Deshacer la venta',
    restocked: 'Deshacer la repoblación',
    renamed: 'Deshacer el cambio de nombre',
  },
  obstacle: {
    title: 'Deshaz antes la entrada posterior',
    message: 'Algo que se anotó después depende de esto.',
    open: 'Abrirla',
  },
  will: {
    live: '%{names} vuelve a ser una colonia viva, con sus tareas pendientes.',
    mark: '%{names} vuelve al estado «%{status}».',
    reign: 'La reina de %{year} vuelve a estar en %{names}.',
    reignUntil: 'La reina de %{year} figura en %{names} hasta el %{date}.',
    keepObservations: 'Las observaciones posteriores se conservan, con la reina que vuelve.',
    moveBack: { one: '%{names} vuelve a %{apiary}.', other: '%{names} vuelven a %{apiary}.' },
    stand: { one: '%{names} se queda donde está.', other: '%{names} se quedan donde están.' },
    rename: '«%{names}» vuelve a llamarse «%{name}».',
    flag: {
      one: 'La marca de %{names} queda como antes.',
      other: 'Las marcas de %{names} quedan como antes.',
    },
    dropEmptyWeight: 'Se quita el peso en vacío anotado para %{names}.',
    deleteEntry: 'Se quita «%{title}» del %{date} de %{names}.',
    deleteContent: 'Su nota y sus fotos también se eliminan.',
    leaveRegister: 'El tratamiento desaparece del registro, que la ley pide guardar cinco años.',
    deleteApiary: 'Se elimina el colmenar %{name}.',
    deleteHive: {
      one: 'Se elimina la colmena %{names}.',
      other: 'Se eliminan las colmenas %{names}.',
    },
    deleteQueen: 'Se elimina la ficha de la reina de %{year} en %{names}.',
    reopenTask: 'La tarea «%{title}» vuelve a abrirse.',
    deleteTask: 'Se elimina la tarea «%{title}».',
    keepHive: {
      one: '%{names} se conserva, porque tiene registros posteriores.',
      other: '%{names} se conservan, porque tienen registros posteriores.',
    },
    keepQueen: 'La reina de %{year} sigue en %{names}, porque tiene observaciones posteriores.',
    keepTask: 'La tarea «%{title}» se conserva donde ya está hecha.',
  },
}
