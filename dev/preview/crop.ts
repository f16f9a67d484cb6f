import type { Crop } from '@/core/services'

export const crop: Crop = async (uri, squares) => {
  const photo = await createImageBitmap(await (await fetch(uri)).blob())
  return squares.map(({ left, top, side }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side })
    canvas.getContext('2d')?.drawImage(photo, -left, -top)
    return canvas.toDataURL()
  })
}
