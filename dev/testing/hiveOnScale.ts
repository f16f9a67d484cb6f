import type { Query } from '@broodbook/domain/assistant'
import type { Device, Weighing } from '@broodbook/domain/devices'
import type { Journal } from '@/core/journal'
import { putDevices, saveReadings } from '@/features/devices/store'
import { aDevice } from '../memoryServer/devices'
import { askPhone } from './askPhone'
import { adder, emptyJournal } from './journal'

export interface HiveOnScale {
  journal: Journal
  hiveId: string
  /** Stores readings as a poll does. */
  receive(means: (Weighing & { minutes: number })[]): Promise<void>
  /** The assistant's answer. */
  ask(query: Query, now: Date): Promise<string>
}

/** A phone's journal with H1 on a scale. */
export async function hiveOnScale(given: Partial<Device> = {}, lat = 52): Promise<HiveOnScale> {
  const journal = await emptyJournal()
  const { id: hiveId } = await journal.write(async (writer) => {
    const apiary = await adder(writer)('apiary', { lat, lon: 5 })
    return adder(writer)('hive', { apiaryId: apiary.id, establishedOn: '2025-05-01' })
  })
  const scale = aDevice({ hiveId, ...given })
  await journal.write(({ db }) => putDevices(db, [scale]))

  return {
    journal,
    hiveId,
    receive(means) {
      const rows = means.map((one) => ({
        ...one,
        deviceId: scale.id,
        tempC: null,
        humidityPct: null,
      }))
      const period = { from: means[0]?.at ?? '', to: means.at(-1)?.at ?? '' }
      return journal.write(({ db }) => saveReadings(db, scale.id, period, rows))
    },
    ask: (query, now) => askPhone(journal, query, now),
  }
}
