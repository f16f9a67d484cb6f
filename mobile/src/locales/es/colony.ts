import type { Phrases } from '../phrases'

export const colony: Phrases['colony'] = {
  card: 'Ficha de colmena',
  print: 'Imprimir la ficha',
  season: 'Temporada %{name}',
  strength: {
    title: 'Cuadros · %{season}',
    earlier: 'Temporada anterior',
    later: 'Temporada siguiente',
    empty:
      'Cuenta los cuadros de abejas, cría o reservas en una revisión y aquí verás su evolución.',
  },
}
