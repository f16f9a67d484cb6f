import type { Phrases } from '../phrases'

export const devices: Phrases['devices'] = {
  title: 'Dispositivos',
  account: 'Cuenta de BEEP',
  refresh: 'Buscar dispositivos nuevos',
  upToDate: 'Los dispositivos están al día',
  providerBusy: 'BEEP limita las peticiones por minuto. Las demás lecturas llegarán enseguida.',
  providerDown: 'BEEP no responde. Estas son las últimas lecturas.',
  notLinked: {
    title: 'Vincula tus básculas y sensores',
    message:
      'Con una cuenta de BEEP, cada colmena muestra su peso, temperatura y humedad en directo.',
  },
  none: {
    title: 'No hay dispositivos',
    message: 'Añade un dispositivo en BEEP y busca de nuevo.',
  },
  link: {
    title: 'Vincular cuenta de BEEP',
    message: 'Tu contraseña de BEEP se usa una sola vez, para vincular. Nunca se guarda.',
    email: 'Correo de BEEP',
    password: 'Contraseña de BEEP',
    action: 'Vincular',
    notVerified: 'Confirma antes esta dirección con el correo que te envió BEEP',
    expired: 'BEEP ha cerrado el vínculo. Vuelve a vincular para recibir lecturas.',
    again: 'Volver a vincular',
  },
  unlink: {
    action: 'Desvincular',
    question: '¿Desvincular tu cuenta de BEEP?',
    message: 'Sus dispositivos y lecturas se quitan de Broodbook. BEEP conserva los suyos.',
  },
  assign: {
    prompt: 'Elige su colmena',
    rule: 'La primera colmena de un dispositivo recibe todas sus lecturas pasadas. Si se traslada, las anteriores se quedan donde se tomaron.',
    noHives: 'Añade antes una colmena, en la pestaña Colmenas.',
    notSynced: 'Esta colmena aún no está en el servidor. Inténtalo cuando se haya sincronizado.',
    takeOff: 'Quitar de %{hive}',
    takeAlong: 'Llevarse sus lecturas',
    neverOn: 'Solo si %{hive} era la colmena equivocada',
    fromDeleted: 'De la colmena eliminada en la que estaba',
  },
  kind: { scale: 'Báscula de colmena', climate: 'Sensor de clima' },
  calibration: {
    calibrated: 'Calibrada',
    needed: 'Necesita calibración',
    unknown: 'Calibración desconocida',
  },
  uncalibrated: {
    mark: 'Sin calibrar',
    title: 'Peso, sin calibrar',
    advice: 'Los pesos de esta báscula pueden ser erróneos. Calíbrala en BEEP.',
    until: 'Las lecturas hasta el %{date} son anteriores a la calibración y no se cuentan.',
  },
  empty: {
    mark: 'Revisa la báscula',
    advice:
      'Revisa la báscula: no marca casi nada. La colmena puede haberse caído o haber sido movida.',
  },
  lastReading: 'Última lectura %{age}',
  noReading: 'Aún sin lecturas',
  silent: 'Sin señal: revisa la batería',
  addDevice: 'Añadir báscula o sensor',
  orWeigh: 'Los pesos que anotes también se ven aquí',
  days: { one: '1 día', other: '%{count} días' },
  weightKg: 'Peso',
  byHand: 'Pesada a mano',
  tempC: 'Temperatura',
  humidityPct: 'Humedad',
  change: { one: '%{change} en 1 día', other: '%{change} en %{count} días' },
  withoutSteps: 'sin saltos bruscos',
  noWeights: 'No hay pesos en este periodo. Anota uno en tu próxima revisión.',
}
