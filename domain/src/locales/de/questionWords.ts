import type { Phrases } from '../phrases'

export const questionWords: Phrases['questionWords'] = {
  places: 'Volk Volkes Völker Völkern Beute Beuten Stock Bienenstand Stand',
  and: 'und',
  units:
    'Tage Tagen Wochen Monate Monaten Jahre Jahren Waben Rähmchen Honigräume Bruträume Zargen Mal kg Milben',
}
