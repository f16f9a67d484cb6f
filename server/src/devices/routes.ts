import {
  assignRequest,
  device,
  devicesReply,
  linkRequest,
  readingsQuery,
  readingsReply,
  TAKE_OFF,
} from '@broodbook/domain/devices'
import type { Routes } from '../services'
import { monitoringOf } from './monitoring'

/** BEEP takes 20 sign-ins a minute from this server, and one account must not use them all. */
const LINKS_PER_MINUTE = 10

const params = device.pick({ id: true })

export const deviceRoutes: Routes = async (app, services) => {
  app.post(
    '/devices/link',
    {
      config: { rateLimit: { max: LINKS_PER_MINUTE } },
      schema: { body: linkRequest, response: { 200: devicesReply } },
    },
    (request) => monitoringOf(request, services).link(request.body),
  )

  app.delete('/devices/link', async (request, reply) => {
    await monitoringOf(request, services).unlink()
    return reply.status(204).send()
  })

  app.get('/devices', { schema: { response: { 200: devicesReply } } }, (request) =>
    monitoringOf(request, services).devices(),
  )

  app.put(
    '/devices/:id/hive',
    { schema: { params, body: assignRequest, response: { 200: device } } },
    (request) =>
      monitoringOf(request, services).assign(request.params.id, request.body ?? TAKE_OFF),
  )

  app.get(
    '/devices/:id/readings',
    { schema: { params, querystring: readingsQuery, response: { 200: readingsReply } } },
    (request) => monitoringOf(request, services).readings(request.params.id, request.query),
  )
}
