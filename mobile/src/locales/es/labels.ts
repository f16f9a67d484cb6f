import type { Phrases } from '../phrases'

export const labels: Phrases['labels'] = {
  title: 'Etiquetas de colmena',
  about:
    'Escanea una etiqueta para abrir su colmena. Sigue valiendo si la colmena cambia de nombre o de lugar. Caben doce por página; plastifícalas contra la intemperie.',
  paper: 'Papel',
  blankBacks:
    'Una de cada dos páginas queda en blanco, para que ninguna etiqueta se imprima al dorso de otra.',
  print: { one: 'Imprimir %{count} etiqueta', other: 'Imprimir %{count} etiquetas' },
  scan: 'Escanear una etiqueta',
  aim: 'Apunta la cámara a la etiqueta de una colmena.',
  foreign: 'Esta no es una etiqueta de Broodbook.',
  unknown:
    'La colmena de esta etiqueta no está en tu cuaderno. Puede estar eliminada o sin sincronizar.',
  denied:
    'La cámara no está permitida. Permítela en los ajustes del teléfono para escanear etiquetas.',
}
