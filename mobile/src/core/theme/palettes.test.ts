import { describe, expect, it } from 'vitest'
import { dark, light } from './palettes'

/** As WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

const STATUSES = ['attention', 'good', 'danger', 'info']
const INKS = ['ink', 'inkSoft', 'inkQuiet', ...STATUSES]
const SURFACES = ['page', 'card', 'raised', 'selected']

const PAIRS = [
  ...INKS.flatMap((ink) => SURFACES.map((surface) => [ink, surface])),
  ...STATUSES.map((status) => [status, `${status}Tint`]),
  ...['action', ...STATUSES].map((fill) => ['onAction', fill]),
]

describe.each([
  ['light', light],
  ['dark', dark],
])('the %s palette', (_name, palette) => {
  it.each(PAIRS)('keeps %s on %s at 4.5:1 or more', (ink, surface) => {
    expect(contrast(palette[ink], palette[surface])).toBeGreaterThanOrEqual(4.5)
  })

  it.each(['page', 'card'])('keeps the edge of a control on the %s at 3:1 or more', (surface) => {
    expect(contrast(palette.edge, palette[surface])).toBeGreaterThanOrEqual(3)
  })
})
