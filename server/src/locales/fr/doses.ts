import type { Phrases } from '../phrases'

export const doses: Phrases['doses'] = {
  asking: 'dose doses doser dosage dosages posologie',
  measures: 'ml mg g gramme* millilitre* lanière lanières',
}
