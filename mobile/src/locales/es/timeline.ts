import type { Phrases } from '../phrases'

export const timeline: Phrases['timeline'] = {
  show: 'Mostrar',
  filter: {
    all: 'Todo',
    inspection: 'Revisiones',
    treatment: 'Tratamientos',
    feeding: 'Alimentaciones',
    harvest: 'Cosechas',
    note: 'Notas',
    colonyChange: 'Cambios',
    varroaCount: 'Conteos de varroa',
    queen: 'Reinas',
    boxChange: 'Alzas y cámaras',
    weighing: 'Pesajes',
  },
  filterTitle: 'Filtrar el historial',
  older: 'Mostrar registros anteriores',
  empty: {
    title: 'Aún no hay registros',
    message: 'Añade una revisión para empezar la historia de esta colonia.',
  },
  none: {
    title: 'Nada de este tipo',
    message: 'Esta colmena no tiene registros de ese tipo.',
    action: 'Mostrar todo',
  },
  until: 'hasta el %{date}',
  withdrawalEnds: 'espera hasta el %{date}',
  harvest: { one: '%{weight} de %{count} cuadro', other: '%{weight} de %{count} cuadros' },
  unfitHarvest: 'Durante tratamiento o espera',
  mites: { one: '%{count} ácaro', other: '%{count} ácaros' },
  drop: { one: '%{mites} en %{count} día', other: '%{mites} en %{count} días' },
  wash: {
    one: '%{mites} en %{count} abeja',
    other: '%{mites} en %{count} abejas',
  },
  queen: {
    arrival: 'Nueva reina',
    end: 'Baja de la reina',
    number: 'n.º %{number}',
    moved: 'Pasó a otra colmena',
  },
  earlierColony: 'Colonia anterior',
}
