import { uniq } from 'es-toolkit/array/uniq'
import { timeOf, type Edit, type Version } from './merge'

/**
 * The edits that rebuild a record on a server that lost it. Each field keeps its own time, so
 * a phone with an old copy cannot overwrite what another phone sends back.
 */
export function replay(version: Version): Edit[] {
  const entries = Object.entries(version.fields)
  const times = uniq(entries.map(([name]) => timeOf(version, name))).sort()

  return times.map((updatedAt) => ({
    updatedAt,
    fields: Object.fromEntries(entries.filter(([name]) => timeOf(version, name) >= updatedAt)),
  }))
}
