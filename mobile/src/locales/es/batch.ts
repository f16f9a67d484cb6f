import type { Phrases } from '../phrases'

export const batch: Phrases['batch'] = {
  title: 'Varias colmenas',
  labels: 'Imprimir etiquetas',
  when: 'Cuándo',
  job: {
    treatment: 'Tratar',
    feeding: 'Alimentar',
    harvest: 'Cosechar',
    move: 'Trasladar',
    flag: 'Poner marca',
    task: 'Una tarea para cada una',
  },
  save: { one: 'Guardar para %{count} colmena', other: 'Guardar para %{count} colmenas' },
  saved: { one: 'Guardado para %{count} colmena', other: 'Guardado para %{count} colmenas' },
  doseIsEach: 'La dosis y la cantidad son por colmena.',
  amountIs: 'La cantidad es',
  forEach: 'Por colmena',
  inTotal: 'En total',
  eachAndTotal: '%{each} por colmena, %{total} en total.',
  moveTo: 'Al colmenar',
  noOtherApiary: 'Añade primero otro colmenar.',
  clashes: 'Nombre ya usado allí: %{names}. Cambia el nombre de estas colmenas o déjalas fuera.',
  chooseFlag: 'Elige una marca',
  replacesFlags: {
    one: 'Esto sustituye %{count} marca:',
    other: 'Esto sustituye %{count} marcas:',
  },
}
