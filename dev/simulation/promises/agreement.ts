import { isEqual, union } from 'es-toolkit'
import type { Failure } from '@/core/journal'
import { REQUEST_REFUSED } from '@/core/sync'
import type { Ending } from '../ending'

/** The server has not said what it holds instead, so the phone still shows its own. */
function showsItsOwn({ kind, entries }: Failure): boolean {
  return kind === 'creation' || entries.some(({ refusal }) => refusal?.code === REQUEST_REFUSED)
}

export function differing({ server, phones }: Ending): string[] {
  return phones.flatMap(({ copy, failures }) =>
    union([...server.keys()], [...copy.keys()])
      .filter((id) => !failures.some((failure) => failure.id === id && showsItsOwn(failure)))
      .filter((id) => !isEqual(server.get(id), copy.get(id))),
  )
}

export function hivesWithTwoQueens({ phones }: Ending): string[] {
  const hives = phones.flatMap(({ reigning }) => Object.entries(reigning))
  return hives.filter(([, queens]) => queens.length > 1).map(([hiveId]) => hiveId)
}
