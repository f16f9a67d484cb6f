import type { Device, DevicesReply, Period, Reading } from '@broodbook/domain/devices'
import { and, between, eq, inArray, notInArray } from 'drizzle-orm'
import { z } from 'zod'
import {
  assignments,
  devices,
  polls,
  putRows,
  readings,
  readLocal,
  writeLocal,
  type Db,
} from '@/core/journal'
import { renewDrops } from './drops'

const LINK_KEY = 'deviceLink'

export function readLinkedEmail(db: Db): Promise<string | null> {
  return readLocal(db, LINK_KEY, z.string())
}

export async function putDevices(db: Db, some: Device[]): Promise<void> {
  const ids = some.map(({ id }) => id)
  const stays = some.flatMap((one) =>
    one.assignments.map((stay) => ({ ...stay, deviceId: one.id })),
  )
  await putRows(db, devices, some)
  await db.delete(assignments).where(inArray(assignments.deviceId, ids))
  await putRows(db, assignments, stays)
}

/** Takes the server's list for the whole truth. */
export async function saveList(db: Db, list: Omit<DevicesReply, 'problem'>): Promise<void> {
  const ids = list.devices.map(({ id }) => id)
  const gone = await db.delete(devices).where(notInArray(devices.id, ids)).returning()
  for (const { id } of gone) {
    for (const table of [assignments, polls, readings])
      await db.delete(table).where(eq(table.deviceId, id))
  }
  await putDevices(db, list.devices)
  await writeLocal(db, LINK_KEY, list.linkedEmail)
}

/** The server may since have swapped a long mean for short ones, so a period is replaced whole. */
export async function saveReadings(
  db: Db,
  deviceId: string,
  { from, to }: Period,
  fetched: Reading[],
): Promise<void> {
  if (fetched.length === 0) return
  await db
    .delete(readings)
    .where(and(eq(readings.deviceId, deviceId), between(readings.at, from, to)))
  await putRows(db, readings, fetched)
  await renewDrops(db, deviceId, from)
}
