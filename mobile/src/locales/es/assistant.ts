import type { Phrases } from '../phrases'

export const assistant: Phrases['assistant'] = {
  welcome: 'Cada respuesta sale de tu propio cuaderno y muestra los registros en que se basa.',
  suggested: 'Funcionan sin cobertura',
  question: 'Pregunta',
  placeholder: 'Tu pregunta',
  send: 'Enviar',
  retry: 'Reintentar',
  waiting: 'Buscando en tus registros…',
  unanswered: 'Esta pregunta aún no tiene respuesta.',
  cited: 'Según estos registros',
  deleted: 'Este registro se ha eliminado',
  more: '%{count} más',
  showAll: 'Ver toda la lista',
  askAbout: 'Preguntar por esta colmena',
  about: 'Sobre %{name}',
  howIs: '¿Cómo está %{name}?',
  earlier: 'Ver mensajes anteriores',
  empty: {
    title: 'Aún no hay nada que preguntar',
    message:
      'El asistente responde con tus propios registros. Añade primero un colmenar y una colmena.',
    action: 'Ir a Colmenares',
  },
  consent: {
    title: '¿Enviar registros con tu pregunta?',
    message:
      'Una pregunta escrita va a tu servidor de Broodbook con hasta 12 meses de registros y notas, de las colmenas que nombres o, si no, de todas. El servidor puede pasarlos a un modelo de lenguaje elegido por quien lo administra. No se envían coordenadas ni fotos. Si aceptas, no se te volverá a preguntar.',
  },
  clear: {
    action: 'Vaciar el chat',
    title: '¿Eliminar este chat?',
    message:
      'Se borran todas las preguntas y respuestas, en todos tus teléfonos. Tus registros se conservan.',
  },
  topic: {
    attention: 'Atención',
    tasksDue: 'Esta semana',
    queenNotSeen: 'Reina no vista',
    swarmSigns: 'Enjambrazón',
    miteLoad: 'Varroa',
    lastVisit: 'Última revisión',
    withdrawal: 'Tiempo de espera',
    weightChange: 'Peso',
    harvest: 'Cosecha',
    feed: 'Alimentación',
    queenAges: 'Edad de las reinas',
  },
}
