import { countBy } from 'es-toolkit'
import type { Held } from '../copy'
import type { Ending } from '../ending'
import { everFailed } from './circumstances'

const HANDED_ON = ['repeat', 'note', 'hiveId']

function repeatsIn({ diary, server }: Ending): Held[] {
  return [...server.values()].filter(
    ({ id, fields }) => fields.previousTaskId && !diary.rescued.has(id),
  )
}

export function repeatedTwice(ending: Ending): string[] {
  const repeats = repeatsIn(ending).filter(({ id }) => !everFailed(ending, id))
  const counts = countBy(repeats, ({ fields }) => String(fields.previousTaskId))
  return Object.keys(counts).filter((taskId) => counts[taskId] !== 1)
}

/** Next tasks that no keeper has touched, and that differ from the completed task before them. */
export function repeatedWrongly(ending: Ending): string[] {
  const { diary, server } = ending
  return repeatsIn(ending).flatMap(({ id, fields }) => {
    const previous = server.get(String(fields.previousTaskId))
    if (!previous?.fields.doneAt || diary.editedWhenDone.has(previous.id)) return []
    if (diary.picked.has(id) || everFailed(ending, id) || everFailed(ending, previous.id)) return []
    return HANDED_ON.every((name) => fields[name] === previous.fields[name]) ? [] : id
  })
}
