import type { Phrases } from '../phrases'

export const passes: Phrases['passes'] = {
  lastGiven: 'La aplicación %{pass} fue %{when}',
  gap: 'La aplicación %{pass} no se registró.',
  when: 'Cuándo',
  beforeLastPass: 'Es anterior a la última aplicación',
  record: {
    one: 'Registrar en %{count} colmena',
    other: 'Registrar en %{count} colmenas',
  },
  recorded: {
    one: 'Aplicación registrada en %{count} colmena',
    other: 'Aplicación registrada en %{count} colmenas',
  },
  notGiven: '¿No la vas a hacer?',
  skip: {
    action: 'Omitir esta aplicación',
    title: '¿Omitir esta aplicación?',
    message:
      'Su tarea se cierra sin registrar ningún tratamiento. Las aplicaciones siguientes mantienen su día.',
  },
  end: {
    action: 'Terminar la serie',
    title: '¿Terminar aquí la serie?',
    message:
      'Se omiten esta aplicación y las siguientes. El tiempo de espera cuenta entonces desde la última realizada.',
  },
  closed: {
    title: 'Ninguna aplicación que registrar',
    message: 'Ya se registró o se omitió, o aquí no queda ninguna de sus colmenas.',
  },
}
