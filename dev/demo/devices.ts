import type { DevicesReply } from '@broodbook/domain/devices'
import type { FastifyInstance } from 'fastify'
import { demoId } from './entry'
import { DEMO_LOGIN } from './login'

/** The uncalibrated scale goes under H4, and the rest to H1. */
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

  for (const { id, calibration } of linked.json<DevicesReply>().devices) {
    const body = { hiveId: demoId(calibration === 'needed' ? 'H4' : 'H1') }
    await server.inject({ method: 'PUT', url: `/devices/${id}/hive`, headers, body })
  }
}
