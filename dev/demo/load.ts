import type { SessionReply } from '@broodbook/domain/accounts'
import { MAX_CHANGES, type SyncReply } from '@broodbook/domain/sync'
import { chunk } from 'es-toolkit'
import type { FastifyInstance } from 'fastify'
import { linkDemoDevices } from './devices'
import { demoJournal } from './journal'
import { DEMO_LOGIN } from './login'
import { receiptUpload } from './receipt'

/** Makes the demo account and fills its journal, unless it is there already. */
export async function loadDemo(server: FastifyInstance): Promise<void> {
  const signUp = await server.inject({ method: 'POST', url: '/auth/signup', body: DEMO_LOGIN })
  if (signUp.statusCode !== 200) return

  const headers = { authorization: `Bearer ${signUp.json<SessionReply>().token}` }
  for (const changes of chunk(demoJournal(), MAX_CHANGES)) {
    const reply = await server.inject({ method: 'POST', url: '/sync', headers, body: { changes } })
    const [refusal] = reply.json<SyncReply>().refused
    if (refusal) throw new Error(`The demo journal was refused: ${JSON.stringify(refusal)}`)
  }
  await server.inject({ method: 'POST', url: '/media', headers, body: await receiptUpload() })
  await linkDemoDevices(server, headers)
}
