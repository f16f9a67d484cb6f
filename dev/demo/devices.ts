import type { DevicesReply } from '@broodbook/domain/devices'
import type { FastifyInstance } from 'fastify'
import { demoId } from './entry'
import { DEMO_LOGIN } from './login'

const HIVE_OF: Record<string, string> = { 'New scale': 'H4', 'Scale by the hedge': 'H2' }

/** A device goes to H1 unless it is listed above. */
export async function linkDemoDevices(
  server: FastifyInstance,
  headers: { authorization: string },
): Promise<void> {
  // The demo's login is not for a real BEEP server.
  if (process.env.BEEP_URL) return
  const linked = await server.inject({
    method: 'POST',
    url: '/devices/link',
    headers,
    body: DEMO_LOGIN,
  })
  if (linked.statusCode !== 200) return

  for (const { id, name } of linked.json<DevicesReply>().devices) {
    const body = { hiveId: demoId(HIVE_OF[name] ?? 'H1') }
    await server.inject({ method: 'PUT', url: `/devices/${id}/hive`, headers, body })
  }
}
