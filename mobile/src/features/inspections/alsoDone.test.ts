import { expect, it } from 'vitest'
import { emptyWork } from '@/core/data'
import { alsoDoneSchema } from './alsoDone'

it('checks a treatment done at a visit against the day of the visit', () => {
  const at = new Date(2026, 7, 1, 12).toISOString()
  const strips = { ...emptyWork('treatment'), at, product: 'Strips', lastDayOn: '2026-09-12' }
  const visit = { at: new Date(2026, 9, 1).toISOString(), alsoDone: [strips] }

  expect(alsoDoneSchema.safeParse(visit).success).toBe(false)
})
