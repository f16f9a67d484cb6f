import { z } from 'zod'
import { field } from '../records'

/** The longer side of a kept photo, in pixels. */
export const MAX_PHOTO_SIDE = 2000
export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024
export const MAX_UPLOAD_PIXELS = 50_000_000

export const photoRef = z.object({ key: field.id })
