import type { Phrases } from '../phrases'

export const sync: Phrases['sync'] = {
  title: 'Sincronización',
  syncNow: 'Sincronizar ahora',
  howItWorks:
    'Todo se guarda primero en este teléfono y se envía solo cuando Broodbook está abierto y hay cobertura.',
  standing: {
    failed: {
      one: '%{count} cambio no se pudo sincronizar',
      other: '%{count} cambios no se pudieron sincronizar',
    },
    full: 'No queda espacio para sincronizar',
    mismatch: 'Sin sincronizar: hay que actualizar la app o el servidor',
    offline: 'Sin conexión · se guarda en el teléfono',
    paused: 'Sincronización en pausa; se reintentará',
    fetching: 'Descargando tu cuaderno · %{percent} %',
    photosStuck: 'Las fotos no se están enviando',
    syncing: 'Sincronizando',
    synced: 'Todo está sincronizado',
  },
  waiting: 'Falta por enviar: %{what}',
  records: { one: '%{count} registro', other: '%{count} registros' },
  photos: { one: '%{count} foto', other: '%{count} fotos' },
  mites: { one: '%{count} ácaro', other: '%{count} ácaros' },
  lastSynced: 'Última sincronización: %{day}, %{time}',
  neverSynced: 'Aún sin sincronizar',
  refused: {
    one: 'El servidor rechazó un cambio. Sigue en este teléfono.',
    other: 'El servidor rechazó %{count} cambios. Siguen en este teléfono.',
  },
  review: 'Revisar',
  needsYou: 'Tú decides',
  reason: {
    changedLater: 'No se eliminó: después hubo cambios en otro teléfono.',
    hasHives: 'No se eliminó: todavía tiene colmenas.',
    notDeleted: 'No se eliminó: el servidor no lo aceptó.',
    apiaryGone: 'Su colmenar ya no está en el cuaderno.',
    hiveGone: 'Su colmena ya no está en el cuaderno.',
    queenGone: 'Su reina ya no está en el cuaderno.',
    deleted: 'Se cambió aquí, pero se eliminó en otro teléfono.',
    invalid: 'El servidor no aceptó uno de sus valores.',
    overQuota:
      'Tu cuenta está llena en el servidor, así que esto solo está en este teléfono. Elimina registros antiguos o pide más espacio a quien lo administra, y vuelve a intentarlo.',
    parentUnsent: 'El registro del que depende falta en el servidor.',
    other: 'El servidor no lo aceptó.',
  },
  retryAll: 'Reintentar todo',
  nowhere: 'Aún no hay adónde moverlo. Crea primero el destino y vuelve aquí.',
  fix: 'Corregir',
  keep: 'Conservar',
  deleteAnyway: 'Eliminar de todos modos',
  saveAsNew: 'Crear de nuevo',
  moveToHive: 'Mover a otra colmena',
  moveToApiary: 'Mover a otro colmenar',
  insist: {
    title: '¿Eliminar de todos modos?',
    message: 'También se eliminará lo que se añadió en el otro teléfono.',
  },
  unseen: {
    title: 'Añadido o cambiado desde entonces:',
    more: { one: 'y %{count} registro más', other: 'y %{count} registros más' },
  },
  lostText: {
    reason: 'Se escribió aquí en dos teléfonos y quedó el texto más reciente. Este se reemplazó:',
    recordGone: 'Este texto se reemplazó por otro más reciente, y su registro ya se ha eliminado:',
    kept: 'Ahora dice: %{text}',
    add: 'Añadirlo a la nota',
    use: 'Usar este texto',
    tooLong: 'No cabe en la nota. Acórtala y vuelve a intentarlo.',
  },
  discard: {
    action: 'Descartar',
    title: '¿Descartar este cambio?',
    message: 'Solo existe en este teléfono y no se podrá recuperar.',
    withOthers: {
      one: 'También se descarta el registro que contiene. No se podrán recuperar.',
      other: 'También se descartan los %{count} registros que contiene. No se podrán recuperar.',
    },
  },
  photo: {
    title: 'Foto',
    reason: 'El servidor no la aceptó, así que solo está en este teléfono.',
    keep: 'No enviar',
    tooLarge:
      'El servidor rechaza las fotos por su tamaño. Pide a quien lo administra que permita envíos mayores. Siguen en este teléfono.',
    serverFails:
      'El servidor no consigue recibir las fotos. Siguen en este teléfono y Broodbook lo sigue intentando.',
    weakSignal:
      'Puede que las fotos necesiten más cobertura. Siguen en este teléfono y Broodbook lo sigue intentando.',
  },
  draft: {
    title: '%{title} (borrador)',
    moved: 'Borrador movido. Abre aquí su formulario para terminarlo.',
    occupied: 'No se movió: allí ya hay un borrador de este tipo. Termínalo o descártalo primero.',
  },
  secondQueen: {
    title: 'Esa colmena ya tiene reina',
    replaces: 'Su reina de %{year} constará como sustituida.',
    joinsPast: 'Su reina de %{year} llegó después y se queda. Esta constará como sustituida.',
    action: 'Moverla',
  },
}
