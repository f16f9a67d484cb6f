import type { Phrases } from '../phrases'

export const assistant: Phrases['assistant'] = {
  quoted: '«%{text}»',
  times: { one: '%{date}', other: '%{count} veces, la última el %{date}' },
  moreNames: '%{names} y %{count} más',
  moreLines: 'Y %{count} más. Nombra un colmenar para ver el resto.',
  period: {
    any: 'en total',
    from: 'desde el %{from}',
    to: 'hasta el %{to}',
    on: 'el %{from}',
    between: 'del %{from} al %{to}',
  },
  basis: {
    lookedUp: 'Consultado: %{what} · %{where} · registros desde el %{date}.',
    everywhere: 'todas las colmenas',
    leftOut: {
      one: '%{count} registro no cabía y quedó fuera. Nombra una colmena o un colmenar para mirar más atrás.',
      other:
        '%{count} registros no cabían y quedaron fuera. Nombra una colmena o un colmenar para mirar más atrás.',
    },
    nothing: 'No se ha consultado nada.',
    given: '%{given} de %{count} registros, primero los más recientes',
    byModel: 'Lo ha escrito un modelo de lenguaje: comprueba los registros que cita.',
  },
  source: {
    inspections: 'revisiones',
    overview: 'marcas, reinas, revisiones y tareas',
    tasks: 'tareas pendientes',
    counts: 'conteos de varroa',
    treatments: 'tratamientos',
    harvests: 'cosechas',
    feedings: 'alimentaciones',
    queens: 'reinas actuales',
    weights: 'básculas y revisiones con peso',
    notes: 'notas, signos sanitarios y productos',
  },
  decline: {
    unclear:
      'No sé bien a qué te refieres, así que no tengo ningún registro que coincida. Prueba con una de estas preguntas:',
    noRecord: 'No he encontrado ningún registro que coincida.',
    unknownName:
      'No he encontrado ninguna colmena ni colmenar con el nombre «%{name}», así que no hay ningún registro que coincida.',
    dose: 'No indico dosis. Sigue el prospecto del producto o consulta a tu veterinario. Lo que aplicaste antes está en el historial de la colmena.',
    advice:
      'Solo cuento lo que hay en tu diario, y no doy consejos. Prueba con una de estas preguntas:',
  },
  gap: {
    earlier: 'No se han consultado los registros anteriores al %{date}.',
    queenNotChecked: 'Sin contar, porque no se buscó la reina todas las veces: %{names}.',
    tooFewInspections: 'Muy pocas revisiones desde el %{date} para saberlo: %{names}.',
    swarmNotChecked: 'No se comprobaron los signos de enjambrazón: %{names}.',
    noInspection: 'Sin revisión desde el %{date}: %{names}.',
    noCount: 'Sin conteo de varroa desde el %{date}: %{names}.',
    noQueen: 'Sin reina actual encontrada: %{names}.',
    notWeighed: 'Sin dos pesos que comparar: %{names}.',
  },
  queenNotSeen: {
    ask: '¿En qué colmenas no se vio la reina en las dos últimas revisiones?',
    heading: {
      one: 'Reina no vista en la última revisión:',
      other: 'Reina no vista en las %{count} últimas revisiones:',
    },
    none: {
      one: 'Ningún registro coincide: no he encontrado colmenas con «reina no vista» en su última revisión.',
      other:
        'Ningún registro coincide: no he encontrado colmenas con «reina no vista» en cada una de sus %{count} últimas revisiones.',
    },
  },
  lastVisit: {
    ask: '¿Qué pasó en la última revisión?',
    heading: 'La última revisión:',
    none: 'No he encontrado ninguna revisión.',
    blank: 'no se anotó nada',
  },
  swarmSigns: {
    ask: '¿Qué colmenas muestran signos de enjambrazón?',
    heading: 'Signos de enjambrazón en la última revisión:',
    none: 'No he encontrado signos de enjambrazón anotados en la última revisión.',
  },
  attention: {
    ask: '¿Qué colmenas necesitan atención?',
    heading: 'Necesitan atención:',
    none: 'No he encontrado nada que necesite atención.',
    lastInspected: '%{reason} (revisada el %{date})',
  },
  queenless: {
    heading: 'Colmenas huérfanas:',
    none: 'No he encontrado ninguna colmena registrada como huérfana.',
  },
  inspectionDue: {
    heading: 'Toca revisión, tras más de %{count} días:',
    none: 'No he encontrado ninguna colmena a la que le toque revisión.',
  },
  tasksDue: {
    ask: '¿Qué tareas hay pendientes esta semana?',
    heading: 'Tareas pendientes %{period}:',
    none: 'No he encontrado tareas pendientes %{period}.',
    late: 'atrasada',
  },
  tasksOverdue: {
    heading: 'Tareas atrasadas:',
    none: 'No he encontrado ninguna tarea atrasada.',
  },
  miteLoad: {
    ask: '¿Cuál es la carga de varroa?',
    heading: 'Los últimos conteos, de mayor a menor:',
    none: 'No he encontrado ningún conteo de varroa.',
  },
  highMites: {
    heading: 'Último recuento alto o por encima del límite del mes:',
    none: 'No he encontrado ninguna colmena cuyo último conteo sea alto.',
  },
  treatments: {
    passes: 'aplicaciones hechas: %{given} de %{passes}',
    heading: 'Tratamientos iniciados %{period}:',
    none: 'No he encontrado ningún tratamiento iniciado %{period}.',
  },
  withdrawal: {
    ask: '¿Qué colmenas están en tratamiento o en tiempo de espera?',
    heading: 'Hoy en tratamiento o en tiempo de espera:',
    none: 'No he encontrado ningún tratamiento ni tiempo de espera en curso hoy.',
    through: 'tiempo de espera hasta el %{date} inclusive',
    notRecorded: 'tiempo de espera sin registrar',
  },
  harvest: {
    ask: '¿Cuánta miel he cosechado en los últimos 12 meses?',
    heading: '%{weight} de miel cosechada %{period}:',
    none: 'No he encontrado ninguna cosecha %{period}.',
  },
  feed: {
    ask: '¿Cuánto alimento he dado en los últimos 12 meses?',
    heading: '%{weight} de alimento de todo tipo %{period}:',
    none: 'No he encontrado ninguna alimentación %{period}.',
  },
  queenAges: {
    ask: '¿Qué reinas son las más viejas?',
    heading: 'Reinas actuales, de mayor a menor edad:',
    none: 'No he encontrado ninguna ficha de reina.',
    year: 'reina de %{year}',
  },
  weightChange: {
    ask: '¿Cómo ha cambiado el peso en los últimos 30 días?',
    heading: 'Cambio de peso %{period}:',
    none: 'No he encontrado dos pesos que comparar %{period}.',
    scale: 'en la báscula, sin saltos bruscos',
    byHand: 'entre revisiones',
  },
  weightGain: {
    heading: 'Aumento de peso %{period}, de mayor a menor:',
    none: 'No he encontrado ningún aumento de peso %{period}.',
  },
  weightLoss: {
    heading: 'Pérdida de peso %{period}, de mayor a menor:',
    none: 'No he encontrado ninguna pérdida de peso %{period}.',
  },
  notes: {
    heading: 'Notas con %{sought}:',
    none: 'Ningún registro coincide: no he encontrado notas con %{sought}.',
  },
}
