import type { PlaceNames } from '@broodbook/domain/archive'
import type { CsvRow } from '@broodbook/domain/spreadsheet'
import { fromCelsius } from '@broodbook/domain/units'
import { eq } from 'drizzle-orm'
import { assignments, readings, type Db } from '@/core/journal'

/** One device's readings, each with the hive that the device was on at the time. */
export async function readingRows(
  db: Db,
  device: { id: string; name: string },
  places: Map<string, PlaceNames | undefined>,
): Promise<CsvRow[]> {
  const spells = await db.select().from(assignments).where(eq(assignments.deviceId, device.id))
  const all = await db
    .select()
    .from(readings)
    .where(eq(readings.deviceId, device.id))
    .orderBy(readings.at)

  return all.map((reading) => {
    const { at, tempC } = reading
    const spell = spells.find(({ from, until }) => (!from || from <= at) && (!until || at < until))
    return {
      ...reading,
      ...(spell && places.get(spell.hiveId)),
      device: device.name,
      tempF: tempC === null ? null : fromCelsius(tempC, 'F'),
    }
  })
}
