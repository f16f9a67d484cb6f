import type { Phrases } from '../phrases'

export const colony: Phrases['colony'] = {
  card: 'Ficha de colmena',
  print: 'Imprimir la ficha',
  season: 'Temporada %{name}',
  strength: {
    title: 'Cuadros',
    earlier: 'Temporada anterior',
    later: 'Temporada siguiente',
    empty:
      'Cuenta los cuadros de abejas, cría o reservas en dos revisiones y aquí verás su evolución.',
  },
}
