import { join } from 'node:path'
import { MARK_PATH } from '@broodbook/domain/brand'
import sharp from 'sharp'
import { dark, light } from '@/core/theme/palettes'

interface Icon {
  name: string
  pixels: number
  /** How much of the picture's width the mark takes. */
  share: number
  color: string
  ground?: string
}

const ICONS: Icon[] = [
  { name: 'icon', pixels: 1024, share: 0.68, color: dark.attention, ground: dark.card },
  { name: 'adaptive-icon', pixels: 1024, share: 0.48, color: dark.attention },
  { name: 'notification-icon', pixels: 96, share: 0.9, color: 'white' },
  { name: 'splash-light', pixels: 512, share: 1, color: light.action },
  { name: 'splash-dark', pixels: 512, share: 1, color: dark.action },
]

async function draw({ name, pixels, share, color, ground }: Icon): Promise<void> {
  const side = 100 / share
  const corner = (100 - side) / 2
  const svg = `<svg width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${side} ${side}">
    <path d="${MARK_PATH}" fill="${color}" fill-rule="evenodd"/></svg>`
  await sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .toFile(join(__dirname, '../mobile/assets', `${name}.png`))
}

void Promise.all(ICONS.map(draw))
