import { once } from 'node:events'
import { connect, createServer, type AddressInfo } from 'node:net'
import { pipeline, Transform } from 'node:stream'
import { noop } from 'es-toolkit'

export interface Relay {
  url: string
  /** While true, connections stay open and nothing reaches PostgreSQL. */
  isFrozen: boolean
  stop(): void
}

/** Stands between the server and a database, so that a test can freeze PostgreSQL for itself alone. */
export async function startRelay(databaseUrl: string): Promise<Relay> {
  const url = new URL(databaseUrl)
  const postgres = { host: url.hostname, port: Number(url.port || 5432) }
  const server = createServer((client) => {
    const unlessFrozen = new Transform({
      transform: (bytes, _encoding, done) => done(null, relay.isFrozen ? undefined : bytes),
    })
    pipeline(client, unlessFrozen, connect(postgres), client, noop)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`
  const relay: Relay = { url: url.href, isFrozen: false, stop: () => void server.close() }
  return relay
}
