import { MAX_PHOTO_SIDE } from '@broodbook/domain/media'
import sharp, { type Sharp } from 'sharp'

/** Rows of red, green and blue bytes. */
export interface Picture {
  pixels: Uint8Array
  width: number
  height: number
}

export type Color = [red: number, green: number, blue: number]

export async function render(image: Sharp): Promise<Picture> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true })
  return { pixels: data, width: info.width, height: info.height }
}

export function edit({ pixels, width, height }: Picture): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } })
}

export function decode(photo: Buffer): Promise<Picture> {
  return render(
    sharp(photo, { autoOrient: true })
      .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColorspace('srgb'),
  )
}

/** Beyond the edge, the nearest pixel's value. */
export function valueAt(picture: Picture, x: number, y: number, channel: number): number {
  const column = Math.min(Math.max(x, 0), picture.width - 1)
  const row = Math.min(Math.max(y, 0), picture.height - 1)
  return picture.pixels[(row * picture.width + column) * 3 + channel] ?? 0
}

export function colorAt(picture: Picture, x: number, y: number): Color {
  return [valueAt(picture, x, y, 0), valueAt(picture, x, y, 1), valueAt(picture, x, y, 2)]
}

export function brightness([red, green, blue]: Color): number {
  return (red + green + blue) / 3
}
