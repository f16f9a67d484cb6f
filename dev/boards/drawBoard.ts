import sharp from 'sharp'
import { debris, mite, type Spot } from './shapes'

const USUAL_BOARD = {
  width: 1200,
  height: 900,
  color: '#e9e7e1',
  mites: 12,
  miteLength: 18,
  debris: 80,
}

export type BoardPlan = typeof USUAL_BOARD

export interface DrawnBoard {
  jpeg: Buffer
  width: number
  height: number
  /** In pixels, with `r` half a mite's length. */
  mites: { x: number; y: number; r: number }[]
}

/** Stepping by powers of this number scatters spots without letting two fall together. */
const PLASTIC_RATIO = 1.324717957

function scatter({ width, height, mites, debris, miteLength }: BoardPlan): Spot[] {
  return Array.from({ length: mites + debris }, (_, index) => ({
    x: miteLength + ((0.5 + index / PLASTIC_RATIO) % 1) * (width - 2 * miteLength),
    y: miteLength + ((0.5 + index / PLASTIC_RATIO ** 2) % 1) * (height - 2 * miteLength),
    angle: (index * 67) % 360,
  }))
}

/** A photo of a mite board, always the same for the same plan. */
export async function drawBoard(changes: Partial<BoardPlan> = {}): Promise<DrawnBoard> {
  const plan = { ...USUAL_BOARD, ...changes }
  const { width, height, color, miteLength } = plan
  const spots = scatter(plan)
  const miteSpots = spots.slice(0, plan.mites)
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">`,
    `<rect width="100%" height="100%" fill="${color}"/>`,
    ...spots.slice(plan.mites).map((spot, index) => debris(spot, miteLength, index)),
    ...miteSpots.map((spot) => mite(spot, miteLength)),
    '</svg>',
  ].join('')
  const jpeg = await sharp(Buffer.from(svg)).blur(0.6).jpeg({ quality: 90 }).toBuffer()
  return { jpeg, width, height, mites: miteSpots.map(({ x, y }) => ({ x, y, r: miteLength / 2 })) }
}
