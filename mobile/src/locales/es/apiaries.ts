import type { Phrases } from '../phrases'

export const apiaries: Phrases['apiaries'] = {
  add: 'Añadir colmenar',
  new: 'Nuevo colmenar',
  edit: 'Editar colmenar',
  yours: 'Tus colmenares',
  addHive: 'Añadir colmena',
  hivesTitle: 'Colmenas',
  hives: { one: '%{count} colmena', other: '%{count} colmenas' },
  needy: {
    one: '%{count} colmena por atender',
    other: '%{count} colmenas por atender',
  },
  flagged: { one: '%{count} marcada', other: '%{count} marcadas' },
  winterRest: 'Invernada',
  winterRestNotice: 'Invernada: aquí no toca ninguna revisión.',
  counts: { attention: 'Por atender', due: 'Esta semana', colonies: 'Colonias' },
  empty: {
    title: 'Añade tu primer colmenar',
    message: 'Un colmenar es el lugar donde están tus colmenas, como el jardín o un huerto.',
  },
  firstHive: {
    title: 'Ahora añade tus colmenas',
    message: 'Cada colmena guarda la historia de la colonia que vive en ella.',
  },
  noHives: {
    title: 'No hay colmenas aquí',
    message: 'Añade una colmena para empezar su historial.',
  },
  form: {
    name: 'Nombre',
    nameInUse: 'Ya tienes un colmenar llamado %{name}.',
    lat: 'Latitud',
    lon: 'Longitud',
    notes: 'Notas',
    winterRest: 'Mientras tanto no toca ninguna revisión.',
    restUntil: 'Último día de invernada',
    winterTarget: 'Reservas de invierno por colmena',
    usually: '%{weight} si se deja vacío',
  },
  location: {
    title: 'Ubicación',
    purpose: 'para el tiempo y las estaciones',
    use: 'Usar mi ubicación',
    stillSearching: '¿Guardar sin esperar a tu ubicación?',
    denied: 'La ubicación no está permitida. Puedes escribir o pegar las coordenadas.',
    unavailable: 'El teléfono no encuentra su posición. Reinténtalo o escribe las coordenadas.',
  },
  delete: {
    action: 'Eliminar colmenar',
    title: '¿Eliminar %{name}?',
    message: 'También se eliminarán sus notas y tareas. No se puede deshacer.',
    blocked: {
      one: 'Este colmenar aún tiene una colmena. Trasládala o elimínala primero.',
      other: 'Este colmenar aún tiene %{count} colmenas. Trasládalas o elimínalas primero.',
    },
  },
  reports: {
    title: 'Informes',
    all: 'Temporada, tratamientos, miel, colonias',
    season: 'Resumen de temporada',
    register: 'Registro de tratamientos',
  },
  restsUntil: 'Invernada hasta el %{date}: aquí no toca ninguna revisión.',
}
