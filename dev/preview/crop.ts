import type { Crop } from '@/core/services'

export const crop: Crop = async (uri, boxes) => {
  const photo = await createImageBitmap(await (await fetch(uri)).blob())
  return boxes.map(({ left, top, width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height })
    canvas.getContext('2d')?.drawImage(photo, -left, -top)
    return canvas.toDataURL()
  })
}
