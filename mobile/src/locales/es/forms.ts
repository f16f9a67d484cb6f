export const forms = {
  draft: {
    restored: 'Tu registro sin terminar está como lo dejaste.',
    from: 'Este registro sin terminar es del %{date} (%{ago}).',
    left: 'Dejaste esto sin terminar el %{date} (%{ago}).',
    carryOn: 'Seguir con él',
    startAfresh: 'Empezar de nuevo',
    saveFor: 'Guardar con fecha %{date}',
  },
  higherNumber: 'O escribe el número',
  whichNumber: '¿Qué quieres decir?',
  unusual: {
    title: '%{label}: ¿%{amount}?',
    message: 'Es mucho más de lo habitual.',
    save: 'Guardar de todos modos',
    correct: 'Corregir',
  },
  search: {
    label: 'Buscar por nombre',
    more: 'Usa la búsqueda para encontrar el resto (%{count}).',
  },
}
