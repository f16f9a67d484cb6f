export interface Spot {
  x: number
  y: number
  /** In degrees. */
  angle: number
}

const WAX_COLORS = ['#d9b25f', '#c59a4a', '#efe2b8', '#b98a3c']

/** Shapes are drawn one unit long, around the origin. */
function place(shape: string, { x, y, angle }: Spot, length: number): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${length})">${shape}</g>`
}

export function mite(spot: Spot, length: number): string {
  const body = '<ellipse rx="0.5" ry="0.36" fill="#4a1c12"/>'
  const gleam = '<ellipse cx="-0.14" cy="-0.1" rx="0.09" ry="0.05" fill="#fff" opacity="0.3"/>'
  return place(body + gleam, spot, length)
}

/** Mostly crumbs of wax, with now and then a dark piece of a bee's leg. */
export function debris(spot: Spot, miteLength: number, index: number): string {
  const color = WAX_COLORS[index % WAX_COLORS.length]
  const crumb = `<path d="M-.5 -.1 -.2 -.2 0 -.45 .2 -.1 .5 0 .2 .35 -.1 .2 -.35 .4Z" fill="${color}"/>`
  const leg = '<path d="M-.9 0 0 .2 .9 -.2" fill="none" stroke="#2b2118" stroke-width="0.14"/>'
  return place(index % 7 === 0 ? leg : crumb, spot, miteLength * (0.5 + (index % 5) / 4))
}
