import { MAX_PHOTO_SIDE } from '@broodbook/domain/media'
import { fitWithin, planPieces, type Box, type Size } from '@broodbook/domain/varroaAnalysis'
import type {
  PhotoFolder,
  PhotoPicker,
  PickedPhoto,
  PickOptions,
  ShrinkPhoto,
} from '@/core/services'
import { chooseFiles } from './chooseFiles'

function resize(picture: ImageBitmap, { width, height }: Size): Promise<ImageBitmap> {
  const size = { resizeWidth: width, resizeHeight: height }
  return createImageBitmap(picture, { ...size, resizeQuality: 'high' })
}

async function save(picture: ImageBitmap, quality: number, box?: Box): Promise<string> {
  const { width, height } = box ?? picture
  const canvas = new OffscreenCanvas(width, height)
  canvas.getContext('2d')?.drawImage(picture, -(box?.left ?? 0), -(box?.top ?? 0))
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }))
}

async function cut(original: ImageBitmap): Promise<PickedPhoto['pieces']> {
  const { size, boxes } = planPieces(original)
  const reduced = await resize(original, size)
  return Promise.all(boxes.map(async (box) => ({ box, uri: await save(reduced, 0.9, box) })))
}

async function shrink(file: Blob, { inPieces }: PickOptions): Promise<PickedPhoto> {
  const original = await createImageBitmap(file)
  const uri = await save(await resize(original, fitWithin(original, MAX_PHOTO_SIDE)), 0.85)
  return { uri, pieces: inPieces ? await cut(original) : [] }
}

async function choose(limit: number, options: PickOptions): Promise<PickedPhoto[]> {
  const chosen = await chooseFiles({ accept: 'image/*', multiple: limit > 1 })
  return Promise.all(chosen.slice(0, limit).map((file) => shrink(file, options)))
}

export const photoPicker: PhotoPicker = {
  take: (options) => choose(1, options),
  choose,
  recover: async () => [],
}

export const shrinkPhoto: ShrinkPhoto = async (photo) => {
  const { uri } = await shrink(new Blob([photo.slice()]), { inPieces: false })
  return new Uint8Array(await (await fetch(uri)).arrayBuffer())
}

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
