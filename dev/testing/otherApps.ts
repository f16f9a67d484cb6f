import { strToU8, zipSync } from 'fflate'

export const JPEG = Uint8Array.of(0xff, 0xd8, 1, 2, 3, 0xff, 0xd9)

/** A hive-pal export of the apiary Moor, with the hive Thyme. */
export function hivePalZip(hive: object, apiary: object = {}, photo: Uint8Array = JPEG): Buffer {
  const data = {
    version: '1.0',
    exportedAt: '2025-12-01T12:00:00.000Z',
    sourceInstance: {},
    apiaries: [
      {
        id: 'a',
        name: 'Moor',
        settings: { inspectionType: 'data_driven' },
        hives: [{ id: 'h', name: 'Thyme', status: 'ACTIVE', ...hive }],
        ...apiary,
      },
    ],
  }
  const files = { 'attachments/photos/p.jpg': photo, 'data.json': strToU8(JSON.stringify(data)) }
  return Buffer.from(zipSync(files, { level: 0 }))
}

export function hivePalInspection(
  seen: Record<string, number | string | boolean | null>,
  more: object = {},
): object {
  const observations = Object.entries(seen).map(([type, value]) => ({
    type,
    numericValue: typeof value === 'number' ? value : null,
    textValue: typeof value === 'string' ? value : null,
    booleanValue: typeof value === 'boolean' ? value : null,
  }))
  return {
    id: 'i',
    date: '2025-05-10T00:00:00.000Z',
    isAllDay: true,
    status: 'COMPLETED',
    observations,
    ...more,
  }
}
