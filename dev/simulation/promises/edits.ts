import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { shiftDay } from '@broodbook/domain/dates'
import { eventFields, varroaCountFields } from '@broodbook/domain/records'
import { severityOf } from '@broodbook/domain/varroa'
import { groupBy, isEqual } from 'es-toolkit'
import type { Held } from '../copy'
import type { Value } from '../diary'
import type { Ending } from '../ending'
import { failedFieldsIn, textsIn } from '../view'
import { everFailed, had } from './circumstances'

/** The fields beside texts that the deeds edit one at a time. */
const FIGURES = ['lastDayOn', 'withdrawalDays', 'finalCount', 'days', 'photoKey', 'flag']

function stands({ server }: Ending, { id, field, value }: Value): boolean {
  return server.get(id)?.fields[field] === value
}

/** After a restore, a delete that fails can also leave the backup's values in its record. */
function hadFailedChange(ending: Ending, { id, field }: Value): boolean {
  if (had(ending, 'restore')) return everFailed(ending, id)
  const { diary, phones } = ending
  return [...diary.troubledFields, ...phones.flatMap(failedFieldsIn)].includes(id + field)
}

export function wonByEarlierWrite(ending: Ending): string[] {
  if (had(ending, 'set clock')) return []
  const writes = ending.diary.sentTexts.filter((write) => !hadFailedChange(ending, write))
  return Object.values(groupBy(writes, ({ id, field }) => id + field)).flatMap((rivals) => {
    const winners = rivals.filter((write) => stands(ending, write))
    const isLatest = winners.some((won) => rivals.every((one) => one.updatedAt <= won.updatedAt))
    return isLatest ? [] : winners.map(({ id }) => id)
  })
}

/** A value that was entered once, and then typed over, can only be back because sync sent it. */
export function undoneEdits(ending: Ending): string[] {
  const { typed, replaced } = ending.diary
  // A refused undo is listed, and what it had replaced is entered a second time.
  const putBack = replaced.filter(({ undone }) => undone.some((id) => everFailed(ending, id)))
  const entered = [...typed, ...putBack.map(({ undone, ...old }) => old)]
  return replaced
    .map(({ undone, ...old }) => old)
    .filter(({ field, value }) => FIGURES.includes(field) || textsIn(value).length > 0)
    .filter((old) => stands(ending, old) && entered.filter((one) => isEqual(one, old)).length === 1)
    .filter((old) => !hadFailedChange(ending, old))
    .map(({ id }) => id)
}

function addsUp({ type, fields }: Held): boolean {
  if (type === 'varroaCount') {
    const { finalCount, days, perDay, severity } = varroaCountFields.parse(fields)
    return perDay === finalCount / days && severity === severityOf(perDay, DEFAULT_PREFERENCES)
  }
  if (type !== 'event') return true
  const { lastDayOn, withdrawalDays, withdrawalEndsOn } = eventFields.parse(fields)
  if (lastDayOn === null || withdrawalDays === null) return true
  return withdrawalEndsOn === shiftDay(lastDayOn, withdrawalDays)
}

export function notAddingUp({ server }: Ending): string[] {
  return [...server.values()].filter((record) => !addsUp(record)).map(({ id }) => id)
}
