import type { Phrases } from '../phrases'

export const doses: Phrases['doses'] = {
  asking: 'dosis dosier*',
  measures: 'ml mg g gramm milliliter* streifen',
}
