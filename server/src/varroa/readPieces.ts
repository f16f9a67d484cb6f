import { MAX_PHOTO_SIDE } from '@broodbook/domain/media'
import type { FastifyError, FastifyRequest } from 'fastify'
import sharp from 'sharp'
import { invalid, tooLarge } from '../http/ApiError'

async function readFiles(request: FastifyRequest): Promise<Buffer[]> {
  const files: Buffer[] = []
  for await (const file of request.files()) files.push(await file.toBuffer())
  return files
}

async function isOversize(file: Buffer): Promise<boolean> {
  // What is no photo at all is refused when it is decoded.
  const header = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(() => null)
  return header !== null && Math.max(header.width, header.height) > MAX_PHOTO_SIDE
}

export async function readPieces(request: FastifyRequest): Promise<Buffer[]> {
  const files = await readFiles(request).catch((error: FastifyError) => {
    if (error.statusCode === 413) throw error
    return []
  })
  if (files.length === 0) throw invalid({ file: 'required' })
  for (const file of files) {
    if (await isOversize(file)) throw tooLarge(`A piece is at most ${MAX_PHOTO_SIDE} pixels long.`)
  }
  return files
}
