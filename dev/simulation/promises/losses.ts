import type { Ending } from '../ending'
import { contentsOf, listedIn } from '../view'
import { everFailed, hadRequestRefused, hadUnnoticedRestore, isListed } from './circumstances'

/** The records of the texts and photos that are nowhere, although no keeper gave them up. */
function withContentsDropped({ diary, server, phones }: Ending): string[] {
  const kept = new Set([...[...server.values()].flatMap(contentsOf), ...phones.flatMap(listedIn)])
  return [...diary.contents]
    .filter(([content]) => !kept.has(content) && !diary.givenUp.has(content))
    .map(([, id]) => id)
}

export function deletedUnseen(ending: Ending): string[] {
  const { diary, server } = ending
  const records = [...diary.saved].filter((id) => !diary.removed.has(id) && !isListed(ending, id))
  // The docs name this limit: a second restore can hide which edits a delete had seen.
  const edits = hadUnnoticedRestore(ending) ? [] : withContentsDropped(ending)
  return [...records, ...edits].filter((id) => !server.has(id))
}

export function overwrittenUnseen(ending: Ending): string[] {
  return withContentsDropped(ending).filter((id) => ending.server.has(id))
}

export function returned(ending: Ending): string[] {
  const { diary, server, phones } = ending
  // A record that no keeper deleted is new to the delete too, if an earlier restore had hidden it.
  const holdsNewWork = (id: string): boolean =>
    diary.workedOnSinceRestore?.has(id) ||
    (server.has(id) && !diary.removed.has(id)) ||
    diary.links.some(([child, parent]) => parent === id && holdsNewWork(child))
  // Such a delete is listed for the keeper to decide.
  const wasStopped = (id: string): boolean =>
    everFailed(ending, id) && (holdsNewWork(id) || hadRequestRefused(ending))

  const copies = [server, ...phones.map(({ copy }) => copy)]
  return [
    ...[...diary.purgedSinceRestore].filter((id) => copies.some((copy) => copy.has(id))),
    ...[...diary.knownPurged].filter((id) => server.has(id) && !wasStopped(id)),
  ]
}
