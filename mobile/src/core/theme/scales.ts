export const space = {
  hair: 2,
  xxs: 4,
  xs: 6,
  s: 8,
  /** Between surfaces. */
  gap: 10,
  m: 12,
  /** At the page's sides, and inside a card. */
  l: 16,
  xl: 20,
  xxl: 24,
  wide: 32,
  huge: 48,
} as const

export const corner = { s: 8, m: 12, l: 16, pill: 999 } as const

export const size = {
  /** The least that a gloved thumb can hit. */
  touch: 48,
  button: 52,
  row: 56,
  /** The width of a figure with its label. */
  cell: 58,
  iconSmall: 15,
  icon: 20,
  iconLarge: 24,
  dot: 12,
  edge: 1.5,
  line: 1,
  thumbnail: 88,
} as const

const typeface = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
} as const

export const textStyles = {
  display: { fontFamily: typeface.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: typeface.bold, fontSize: 20, lineHeight: 27 },
  lead: { fontFamily: typeface.bold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: typeface.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: typeface.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: typeface.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: typeface.medium, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: typeface.semibold, fontSize: 12, lineHeight: 16 },
  heading: {
    fontFamily: typeface.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const

export const durationMs = { quick: 110, slow: 240 } as const
