import { parentOf, type RecordOf, type RecordType } from '@broodbook/domain/records'
import { differenceBy, sortBy } from 'es-toolkit'
import { InvalidFields, readFailures, type Writer } from '@/core/journal'
import type { Copy, Held } from './copy'
import { DEEDS } from './deeds'
import { noteDeed, TEXT_PREFIX, type Diary } from './diary'
import type { Deed } from './history'
import type { Phone } from './phone'

class NothingToPick extends Error {}

function chooser(choice: number): <T>(options: T[]) => T {
  let rest = choice
  return (options) => {
    const chosen = options[rest % options.length]
    if (!chosen) throw new NothingToPick()
    rest = Math.floor(rest / options.length)
    return chosen
  }
}

/** No screen shows a record whose parent is gone. */
function isShown(record: Held | undefined, copy: Copy): boolean {
  if (!record) return false
  const parent = parentOf(record.type, record.fields)
  return !parent || isShown(copy.get(parent.id), copy)
}

/** Returns a function that does a deed on a phone, and notes in the diary what it changed there. */
export function keeperWith(
  diary: Diary,
  newId: () => string,
): (phone: Phone, deed: Deed) => Promise<void> {
  async function perform(phone: Phone, writer: Writer, { name, choice }: Deed): Promise<void> {
    const before = await phone.readCopy()
    const failures = await readFailures(writer.db)
    const choose = chooser(choice)

    function pick<T extends RecordType>(type: T): RecordOf<T> {
      const ofType = [...before.values()].filter(
        (record) => record.type === type && isShown(record, before),
      )
      const { id, fields } = choose(sortBy(ofType, ['id']))
      return { id, ...fields } as RecordOf<T>
    }
    let typed = ''
    const text = (): string => (typed = TEXT_PREFIX + newId())
    await DEEDS[name]({ writer, pick, pickFailure: () => choose(failures), newId, text })

    const after = await phone.readCopy()
    if (!JSON.stringify([...after]).includes(typed)) throw new Error(`${name} was not saved`)
    noteDeed(diary, before, after)
    for (const { id } of failures) diary.troubled.add(id)
    if (name === 'discardFailed') {
      const discarded = differenceBy(
        failures,
        await readFailures(writer.db),
        ({ id, kind }) => id + kind,
      )
      for (const { id } of discarded) diary.removed.add(id)
    }
    if (name === 'retryFailed' || name === 'moveFailed') {
      const known = new Set([...before.keys(), ...diary.troubled])
      for (const id of after.keys()) if (!known.has(id)) diary.rescued.add(id)
    }
  }

  return (phone, deed) =>
    phone.journal
      .write((writer) => perform(phone, writer, deed))
      .catch((error: unknown) => {
        // A form would have refused it.
        if (!(error instanceof NothingToPick || error instanceof InvalidFields)) throw error
      })
}
