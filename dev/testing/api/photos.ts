import type { AxiosResponse } from 'axios'
import sharp, { type Sharp } from 'sharp'
import type { Keeper } from '../keeper'

export function picture(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'goldenrod' } }).jpeg()
}

export async function upload(
  keeper: Keeper,
  file: Sharp | Buffer,
  key?: string,
): Promise<AxiosResponse> {
  const form = new FormData()
  if (key !== undefined) form.append('key', key)
  const bytes = Buffer.isBuffer(file) ? file : await file.toBuffer()
  form.append('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg')
  return keeper.http.post('/media', form)
}
