import { LIMITS } from '../records'
import { timeOf, type Edit, type PhotoLists, type Version } from './merge'

/**
 * The edits that rebuild a record on a server that lost it. Each field keeps its own time, so
 * a phone with an old copy cannot overwrite what another phone sends back.
 */
export function replay(version: Version): Edit[] {
  const { photoKeys }: PhotoLists = version.fields
  const entries = Object.entries({
    ...version.fields,
    ...(photoKeys && { photoKeys: photoKeys.slice(0, LIMITS.photosPerRecord) }),
  })
  const times = [...new Set(entries.map(([name]) => timeOf(version, name)))].sort()

  const edits = times.map((updatedAt) => ({
    updatedAt,
    fields: Object.fromEntries(entries.filter(([name]) => timeOf(version, name) >= updatedAt)),
  }))
  // Two phones together can give a record more photos than one change may carry.
  const extraPhotos = (photoKeys ?? []).slice(LIMITS.photosPerRecord).map((key) => ({
    updatedAt: timeOf(version, 'photoKeys'),
    fields: { photoKeys: [key] },
  }))
  return [...edits, ...extraPhotos]
}
