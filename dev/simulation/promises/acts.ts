import { groupBy, uniqBy } from 'es-toolkit'
import type { Held } from '../copy'
import type { Ending } from '../ending'
import { everFailed, had, hadRequestRefused, isListed } from './circumstances'

function entriesIn({ server }: Ending): Held[] {
  return [...server.values()].filter(({ type, fields }) => type === 'event' && fields.actId)
}

export function actsWithTwoDates(ending: Ending): string[] {
  if (had(ending, 'set clock', 'restore')) return []
  const entries = entriesIn(ending).filter(
    ({ id, fields }) =>
      !everFailed(ending, id) &&
      !isListed(ending, String(fields.hiveId)) &&
      !ending.diary.rescued.has(id),
  )
  return Object.values(groupBy(entries, ({ fields }) => String(fields.actId)))
    .filter((ofAct) => uniqBy(ofAct, ({ fields }) => fields.at).length > 1)
    .flatMap((ofAct) => ofAct.map(({ id }) => id))
}

export function endedByUndoneAct(ending: Ending): string[] {
  if (had(ending, 'set clock', 'restore') || hadRequestRefused(ending)) return []
  const records = [...ending.server.values()]
  const standing = new Set(records.map(({ fields }) => fields.actId))
  return records
    .filter(({ fields }) => fields.endActId && !standing.has(fields.endActId))
    .map(({ id }) => id)
}
