import type { Device, DevicesReply, Period, ReadingsReply } from '@broodbook/domain/devices'
import type { FastifyRequest } from 'fastify'
import type { Sql } from '../database/database'
import { ApiError, notConfigured, upstreamFailed } from '../http/ApiError'
import type { Services } from '../services'
import { assignDevice, findDevice, listDevices, saveDevices } from './devices'
import { findLink, lockLink, removeLink, saveLink } from './links'
import { LinkExpired } from './provider'
import { listReadings, saveReadings } from './readings'
import { seal, unseal } from './sealing'

/** One account's devices: fetched from the provider, stored, and answered from the store. */
export interface Monitoring {
  link(credentials: { email: string; password: string }): Promise<DevicesReply>
  unlink(): Promise<void>
  devices(): Promise<DevicesReply>
  assign(deviceId: string, hiveId: string | null): Promise<Device>
  readings(deviceId: string, period: Period): Promise<ReadingsReply>
}

export function monitoringOf({ ownerId, log }: FastifyRequest, services: Services): Monitoring {
  const { database, deviceProvider: provider, secretKey } = services
  if (!provider) throw notConfigured('device provider')

  async function refresh<T>(
    fetch: (token: string) => Promise<T>,
    save: (sql: Sql, fetched: T) => Promise<void>,
  ): Promise<Omit<DevicesReply, 'devices'>> {
    const link = await findLink(database, ownerId)
    if (!link) return { linkedEmail: null, problem: null }
    try {
      const fetched = await fetch(unseal(link.sealedToken, secretKey, ownerId))
      await database.transaction(async (sql) => {
        if (await lockLink(sql, ownerId)) await save(sql, fetched)
      })
      return { linkedEmail: link.email, problem: null }
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      log.warn(error.message)
      const problem = error instanceof LinkExpired ? 'link_again' : 'upstream_failed'
      return { linkedEmail: link.email, problem }
    }
  }

  return {
    async link({ email, password }) {
      const token = await provider.signIn({ email, password })
      const found = await provider.devices(token)
      return database.transaction(async (sql) => {
        await saveLink(sql, ownerId, { email, sealedToken: seal(token, secretKey, ownerId) })
        await saveDevices(sql, ownerId, found)
        return { devices: await listDevices(sql, ownerId), linkedEmail: email, problem: null }
      })
    },
    unlink: () => removeLink(database, ownerId),
    async devices() {
      const state = await refresh(provider.devices, (sql, found) =>
        saveDevices(sql, ownerId, found),
      )
      return { devices: await listDevices(database, ownerId), ...state }
    },
    assign: (deviceId, hiveId) =>
      database.transaction((sql) => assignDevice(sql, ownerId, deviceId, hiveId)),
    async readings(deviceId, period) {
      const { externalId } = await findDevice(database, ownerId, deviceId)
      const { problem } = await refresh(
        (token) => provider.readings(token, externalId, period),
        (sql, fetched) => saveReadings(sql, ownerId, deviceId, fetched),
      )
      const readings = await listReadings(database, ownerId, deviceId, period)
      if (!problem || readings.length > 0) return { readings, problem }
      throw problem === 'link_again' ? new LinkExpired() : upstreamFailed('device provider')
    },
  }
}
