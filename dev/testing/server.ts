import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { migrate } from '@broodbook/server/database/migrate'
import type { Services } from '@broodbook/server/services'
import type { FastifyInstance } from 'fastify'
import { administer, createDatabase, dropDatabase, urlOf } from '../postgres'
import { serverForPreview } from '../server/forPreview'
import { standIns } from '../server/standIns'

export interface TestServer {
  url: string
  app: FastifyInstance
  services: Services
  databaseName: string
  mediaDir: string
  stop(): Promise<void>
}

/** The real server on a loopback port, with a database and a photo folder of its own. */
export async function startServer(
  overrides: Partial<Services> = {},
  dump?: string,
): Promise<TestServer> {
  const databaseName = `broodbook_test_${randomUUID().slice(0, 8)}`
  const databaseUrl = urlOf(databaseName)
  await createDatabase(databaseName)
  if (dump) await administer(dump, undefined, databaseName)
  await migrate(databaseUrl)

  const mediaDir = await mkdtemp(join(tmpdir(), 'broodbook-media-'))
  const publicUrl = 'https://broodbook.example'
  const services = { ...standIns({ databaseUrl, mediaDir, publicUrl }), ...overrides }
  const app = await serverForPreview(services)
  const url = await app.listen({ host: '127.0.0.1', port: 0 })

  async function stop(): Promise<void> {
    app.server.closeAllConnections()
    await app.close()
    await services.database.close()
    await dropDatabase(databaseName)
    await rm(mediaDir, { recursive: true })
  }
  return { url, app, services, databaseName, mediaDir, stop }
}
