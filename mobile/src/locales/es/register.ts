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
  csv: 'CSV',
  pdf: 'Compartir PDF',
  empty: {
    title: 'Aún no hay tratamientos',
    message: 'Anota un tratamiento en una colmena y aparecerá aquí, listo para la inspección.',
    action: 'Elegir una colmena',
  },
}
