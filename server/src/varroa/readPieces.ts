import type { FastifyError, FastifyRequest } from 'fastify'
import { invalid } from '../http/ApiError'

async function readFiles(request: FastifyRequest): Promise<Buffer[]> {
  const files: Buffer[] = []
  for await (const file of request.files()) files.push(await file.toBuffer())
  return files
}

export async function readPieces(request: FastifyRequest): Promise<Buffer[]> {
  const files = await readFiles(request).catch((error: FastifyError) => {
    if (error.statusCode === 413) throw error
    return []
  })
  if (files.length === 0) throw invalid({ file: 'required' })
  return files
}
