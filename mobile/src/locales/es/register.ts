import type { Phrases } from '../phrases'

export const register: Phrases['register'] = {
  allApiaries: 'Todos los colmenares',
  complete: 'Todas las entradas tienen los datos obligatorios.',
  onlyIncomplete: 'Mostrar solo estas',
  showAll: 'Mostrar todas',
  incomplete: {
    one: 'A %{count} entrada le falta un dato obligatorio. Tócala para completarla.',
    other: 'A %{count} entradas les faltan datos obligatorios. Toca una para completarla.',
  },
  withdrawal: 'espera hasta el %{day}',
  missing: 'Falta: %{fields}',
  saveFor: {
    one: 'Guardar en %{count} colmena',
    other: 'Guardar en %{count} colmenas',
  },
  moreDetails: 'Más datos',
  otherPasses: {
    title: 'También en las demás aplicaciones',
    detail: 'Solo completa lo que les falta',
  },
  wholeEntry: 'Abrir la entrada completa',
  keeper: {
    title: 'Tus datos',
    empty: 'Nombre, dirección y código de explotación, para el documento impreso',
    name: 'Nombre',
    address: 'Dirección',
  },
  marks: {
    title: 'Marcar los datos que faltan',
    detail: 'Los que exige la normativa de la UE',
  },
  csv: 'CSV',
  pdf: 'Compartir PDF',
  empty: {
    title: 'Aún no hay tratamientos',
    message: 'Anota un tratamiento en una colmena y aparecerá aquí, listo para la inspección.',
    action: 'Elegir una colmena',
  },
}
