import { randomUUID } from 'node:crypto'
import { field } from '@broodbook/domain/records'
import type { FastifyError, FastifyRequest } from 'fastify'
import { invalid } from '../http/ApiError'

interface Upload {
  key: string
  file: Buffer
}

async function readParts(request: FastifyRequest): Promise<Map<string, unknown>> {
  const parts = new Map<string, unknown>()
  for await (const part of request.parts()) {
    parts.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value)
  }
  return parts
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const parts = await readParts(request).catch((error: FastifyError) => {
    throw error.statusCode === 413 ? error : invalid({ file: 'required' })
  })
  const file = parts.get('file')
  const key = field.id.safeParse(parts.get('key') ?? randomUUID())
  if (!Buffer.isBuffer(file)) throw invalid({ file: 'required' })
  if (!key.success) throw invalid({ key: 'invalid' })
  return { key: key.data, file }
}
