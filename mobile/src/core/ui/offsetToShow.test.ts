import { expect, it } from 'vitest'
import { offsetToShow } from './offsetToShow'

const view = { top: 300, height: 600 }

it.each([
  ['stays put for what is in view', { top: 400, height: 100 }, 300],
  ['scrolls down to the end of what opens below', { top: 850, height: 100 }, 350],
  ['scrolls up to what lies above', { top: 50, height: 100 }, 50],
  ['shows the top of what is too tall', { top: 800, height: 900 }, 800],
])('%s', (_title, wanted, offset) => {
  expect(offsetToShow(wanted, view)).toBe(offset)
})
