import type { RecordOf, RecordType } from '@broodbook/domain/records'
import { sortBy } from 'es-toolkit'
import { InvalidFields, RecordGone, type Writer } from '@/core/journal'
import { DEEDS } from './deeds'
import { noteDeed, type Diary } from './diary'
import type { Deed } from './history'
import type { Phone } from './phone'
import { readView, TEXT_PREFIX } from './view'

class NothingToPick extends Error {}

/** The errors for which a screen would not have offered the deed, or would have refused it. */
const REFUSALS = [NothingToPick, InvalidFields, RecordGone]

function chooser(choice: number): <T>(options: T[]) => T {
  let rest = choice
  return (options) => {
    const chosen = options[rest % options.length]
    if (!chosen) throw new NothingToPick()
    rest = Math.floor(rest / options.length)
    return chosen
  }
}

/** Returns a function that does a deed on a phone, and notes in the diary what it changed there. */
export function keeperWith(
  diary: Diary,
  newId: () => string,
): (phone: Phone, deed: Deed) => Promise<void> {
  const number = (): number => ++diary.lastNumber

  async function perform(phone: Phone, writer: Writer, { name, choice }: Deed): Promise<void> {
    const view = await readView(phone, writer.db)
    const choose = chooser(choice)

    function pick<T extends RecordType>(type: T): RecordOf<T> {
      const ofType = [...view.records.values()].filter((record) => record.type === type)
      const { id, fields } = choose(sortBy(ofType, ['id']))
      diary.picked.add(id)
      return { id, ...fields } as RecordOf<T>
    }
    let typed = ''
    const text = (): string => (typed = TEXT_PREFIX + number())
    await DEEDS[name]({ writer, view, choose, pick, newId, number, text })

    const after = await readView(phone, writer.db)
    noteDeed(diary, name, view, after)
    if (typed && !diary.contents.has(typed)) throw new Error(`${name} was not saved`)
  }

  return (phone, deed) =>
    phone.journal
      .write((writer) => perform(phone, writer, deed))
      .catch((error: unknown) => {
        if (!REFUSALS.some((refusal) => error instanceof refusal)) throw error
      })
}
