import type { Device, DevicesReply, Move, Period, ReadingsReply } from '@broodbook/domain/devices'
import type { FastifyRequest } from 'fastify'
import type { Sql } from '../database/database'
import { notConfigured } from '../http/ApiError'
import type { Services } from '../services'
import { assignDevice, findDevice, listDevices, saveDevices } from './devices'
import { findLink, lockLink, removeLink, saveLink } from './links'
import { ProviderBusy, ProviderFailed } from './provider'
import { listReadings, saveReadings, saveThermometer } from './readings'
import { seal, unseal } from './sealing'

/** One account's devices: fetched from the provider, stored, and answered from the store. */
export interface Monitoring {
  link(credentials: { email: string; password: string }): Promise<DevicesReply>
  unlink(): Promise<void>
  devices(): Promise<DevicesReply>
  assign(deviceId: string, move: Move): Promise<Device>
  readings(deviceId: string, period: Period): Promise<ReadingsReply>
}

export function monitoringOf({ ownerId, log }: FastifyRequest, services: Services): Monitoring {
  const { database, deviceProvider: provider, secretKey } = services
  if (!provider) throw notConfigured('device provider')

  function note(failure: unknown): void {
    if (failure instanceof ProviderFailed) log.warn(`The device provider failed: ${failure.why}`)
  }

  // The provider is called between transactions, so a slow one holds no connection and no lock.
  async function refresh<T>(
    fetch: (token: string) => Promise<T>,
    save: (sql: Sql, fetched: T) => Promise<void>,
  ): Promise<Omit<DevicesReply, 'devices'>> {
    const link = await findLink(database, ownerId)
    if (!link) return { linkedEmail: null, problem: null }
    try {
      const fetched = await fetch(unseal(link.sealedToken, secretKey, ownerId))
      await database.transactionFor(ownerId, async (sql) => {
        if (await lockLink(sql, ownerId)) await save(sql, fetched)
      })
      return { linkedEmail: link.email, problem: null }
    } catch (error) {
      if (!(error instanceof ProviderFailed)) throw error
      note(error)
      return {
        linkedEmail: link.email,
        problem: error.problem,
        busy: error instanceof ProviderBusy,
      }
    }
  }

  return {
    async link({ email, password }) {
      const token = await provider.signIn({ email, password })
      const found = await provider.devices(token, note)
      return database.transactionFor(ownerId, async (sql) => {
        await saveLink(sql, ownerId, { email, sealedToken: seal(token, secretKey, ownerId) })
        await saveDevices(sql, ownerId, found)
        return { devices: await listDevices(sql, ownerId), linkedEmail: email, problem: null }
      })
    },
    unlink: () => removeLink(database, ownerId),
    async devices() {
      const state = await refresh(
        (token) => provider.devices(token, note),
        (sql, found) => saveDevices(sql, ownerId, found),
      )
      return { devices: await listDevices(database, ownerId), ...state }
    },
    assign: (deviceId, move) =>
      database.transactionFor(ownerId, (sql) => assignDevice(sql, ownerId, deviceId, move)),
    async readings(deviceId, period) {
      const device = await findDevice(database, ownerId, deviceId)
      const { problem, busy } = await refresh(
        (token) => provider.readings(token, device, period),
        async (sql, fetched) => {
          await saveThermometer(sql, ownerId, device, fetched.thermometer)
          await saveReadings(sql, ownerId, deviceId, fetched.readings)
        },
      )
      const readings = await listReadings(database, ownerId, deviceId, period)
      if (!problem || busy || readings.length > 0) return { readings, problem, busy }
      throw new ProviderFailed('Nothing is stored for the period', problem)
    },
  }
}
