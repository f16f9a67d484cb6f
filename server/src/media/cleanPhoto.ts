import { MAX_PHOTO_SIDE, MAX_UPLOAD_PIXELS } from '@broodbook/domain/media'
import sharp from 'sharp'
import { invalid, tooLarge } from '../http/ApiError'

const PHOTO_FORMATS = ['jpeg', 'png', 'webp']

// No photo is decoded twice, so the cache would only keep its memory from being freed.
sharp.cache(false)

function notAPhoto(): never {
  throw invalid({ file: 'not_a_photo' })
}

/** Makes an upright JPEG with no metadata: a photo's position would show thieves the hives. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) notAPhoto()
  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(notAPhoto)
  if (!PHOTO_FORMATS.includes(header.format)) notAPhoto()
  if (header.width * header.height > MAX_UPLOAD_PIXELS) {
    throw tooLarge(`A photo has at most ${MAX_UPLOAD_PIXELS / 1e6} megapixels.`)
  }

  return sharp(upload, { autoOrient: true })
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 90 })
    .toBuffer()
    .catch(notAPhoto)
}
