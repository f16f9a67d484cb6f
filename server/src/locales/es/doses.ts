import type { Phrases } from '../phrases'

export const doses: Phrases['doses'] = {
  asking: 'dosis dosifi* posologia',
  measures: 'ml cc mg g gramo* mililitro mililitros tira tiras',
}
