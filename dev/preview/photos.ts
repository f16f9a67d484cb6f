import { MAX_PHOTO_SIDE } from '@broodbook/domain/media'
import type { PhotoFolder, PhotoPicker } from '@/core/services'
import { chooseFiles } from './chooseFiles'

async function shrink(file: File): Promise<string> {
  const picture = await createImageBitmap(file)
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(picture.width, picture.height))
  const canvas = new OffscreenCanvas(picture.width * scale, picture.height * scale)
  const resized = { resizeWidth: canvas.width, resizeHeight: canvas.height }
  canvas
    .getContext('2d')
    ?.drawImage(await createImageBitmap(picture, { ...resized, resizeQuality: 'high' }), 0, 0)
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }))
}

async function choose(limit: number): Promise<string[]> {
  const chosen = await chooseFiles({ accept: 'image/*', multiple: limit > 1 })
  return Promise.all(chosen.slice(0, limit).map(shrink))
}

export const photoPicker: PhotoPicker = { take: () => choose(1), choose, recover: async () => [] }

/** Keeps photos in the browser's cache storage, which outlives a reload. */
export function photoFolder(accountId: string): PhotoFolder {
  const folder = caches.open(`photos ${accountId}`)

  async function find(key: string): Promise<Blob | undefined> {
    return (await (await folder).match(`/${key}`))?.blob()
  }
  async function read(key: string): Promise<Blob> {
    const photo = await find(key)
    if (!photo) throw new Error(`No photo ${key}`)
    return photo
  }

  return {
    keep: async (key, uri) => (await folder).put(`/${key}`, await fetch(uri)),
    uriOf: (key) => find(key).then((photo) => (photo ? URL.createObjectURL(photo) : null)),
    attach: async (key, form) => form.append('file', await read(key), `${key}.jpg`),
    read: async (key) => new Uint8Array(await (await read(key)).arrayBuffer()),
    write: async (key, jpeg) => (await folder).put(`/${key}`, new Response(jpeg.slice())),
    keys: async () =>
      (await (await folder).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    remove: async (key) => void (await (await folder).delete(`/${key}`)),
  }
}
