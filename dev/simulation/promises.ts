import { photoKeysOf } from '@broodbook/domain/records'
import { countBy, groupBy, isEqual, union } from 'es-toolkit'
import type { Failure } from '@/core/journal'
import { REQUEST_REFUSED } from '@/core/sync'
import type { Ending } from './ending'
import type { Step } from './history'

/** The server has not said what it holds instead, so the phone still shows its own. */
function showsItsOwn({ kind, entries }: Failure): boolean {
  return kind === 'creation' || entries.some(({ refusal }) => refusal?.code === REQUEST_REFUSED)
}

function differing({ server, phones }: Ending): string[] {
  return phones.flatMap(({ copy, failures }) =>
    union([...server.keys()], [...copy.keys()])
      .filter((id) => !failures.some((failure) => failure.id === id && showsItsOwn(failure)))
      .filter((id) => !isEqual(server.get(id), copy.get(id))),
  )
}

function lost({ diary, server, phones }: Ending): string[] {
  const listed = new Set(phones.flatMap(({ failures }) => failures.map(({ id }) => id)))
  const isUnderRemoved = (id: string): boolean =>
    diary.links.some(
      ([child, parent]) => child === id && (diary.removed.has(parent) || isUnderRemoved(parent)),
    )
  const isDeleted = (id: string): boolean =>
    diary.removed.has(id) || (diary.everPurged.has(id) && isUnderRemoved(id))
  return [...diary.saved].filter((id) => !server.has(id) && !listed.has(id) && !isDeleted(id))
}

function returned({ diary, server, phones }: Ending): string[] {
  const copies = [server, ...phones.map(({ copy }) => copy)]
  return [...diary.purgedSinceRestore].filter((id) => copies.some((copy) => copy.has(id)))
}

function hivesWithTwoQueens({ phones }: Ending): string[] {
  const hives = phones.flatMap(({ reigning }) => Object.entries(reigning))
  return hives.filter(([, queens]) => queens.length > 1).map(([hiveId]) => hiveId)
}

function tasksRepeatedTwice({ diary, server }: Ending): string[] {
  const repeats = [...server.values()].filter(
    ({ id, fields }) => fields.previousTaskId && !diary.rescued.has(id),
  )
  const counts = countBy(repeats, ({ fields }) => String(fields.previousTaskId))
  return Object.keys(counts).filter((taskId) => counts[taskId] !== 1)
}

function had({ steps }: Ending, ...names: Step['step'][]): boolean {
  return steps.some(({ step }) => names.includes(step))
}

function everFailed({ diary, phones }: Ending, recordId: string): boolean {
  const listed = phones.flatMap(({ failures }) => failures)
  return diary.troubled.has(recordId) || listed.some(({ id }) => id === recordId)
}

function wonByEarlierWrite(ending: Ending): string[] {
  if (had(ending, 'set clock', 'restore')) return []
  const writes = ending.diary.sent.filter(({ id }) => !everFailed(ending, id))
  return Object.values(groupBy(writes, ({ id, field }) => id + field)).flatMap((rivals) => {
    const winners = rivals.filter(
      ({ id, field, text }) => ending.server.get(id)?.fields[field] === text,
    )
    const isLatest = winners.some((won) => rivals.every((one) => one.updatedAt <= won.updatedAt))
    return isLatest ? [] : winners.map(({ id }) => id)
  })
}

function undoneEdits(ending: Ending): string[] {
  // A time in the future counts as the moment of arrival, so arriving twice makes it later.
  if (had(ending, 'set clock') && had(ending, 'restore', 'deliver late requests')) return []

  const { diary, server } = ending
  const isExcused = (id: string): boolean =>
    everFailed(ending, id) ||
    (had(ending, 'restore') && (diary.removed.has(id) || diary.everPurged.has(id)))

  const texts = diary.replaced.filter(
    ({ id, field, text }) => server.get(id)?.fields[field] === text,
  )
  const photos = diary.photos.filter(([id, key]) => {
    const record = server.get(id)
    return record && !photoKeysOf(record.fields).includes(key)
  })
  return [...texts.map(({ id }) => id), ...photos.map(([id]) => id)].filter((id) => !isExcused(id))
}

/** Each gives the ids of the records for which the promise was broken. */
export const PROMISES: Record<string, (ending: Ending) => string[]> = {
  'all copies end alike': differing,
  'every record saved is present, deleted by the keeper, or listed as failed': lost,
  'nothing deleted returns': returned,
  'no hive shows two current queens': hivesWithTwoQueens,
  'no task repeats twice': tasksRepeatedTwice,
  'the latest write to each field wins': wonByEarlierWrite,
  'no replaced text comes back, and no photo drops out': undoneEdits,
}
