import { dayItHappened } from '@broodbook/domain/records'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react'
import type { z } from 'zod'
import type { Writer } from '@/core/journal'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { useToday } from '@/core/time'
import { draftValues } from './draftValues'
import { readDraft, writeDraft } from './storedDraft'

export interface DraftOptions<Values> {
  schema: z.ZodType
  initial: Values
  /** From `draftKeyOf` for a new record, whose entries then outlive the app. Null for an edit. */
  draftKey: string | null
  /** Reads the draft, where the form's own schema does not look inside every field. */
  draftSchema?: z.ZodType<Partial<NoInfer<Values>>>
}

export interface Draft {
  key: string | null
  /** `old` holds entries from an earlier day, until the keeper says what is to become of them. */
  state: 'loading' | 'new' | 'restored' | 'old'
  draftedOn: string
  /** The day that the record would get, unless that is today. */
  earlierDay: string | null
  edited: boolean
  carryOn(): void
  startAfresh(): void
  /** Runs `work` and removes the draft for good, in one transaction. */
  finishWith<T>(work: (writer: Writer) => Promise<T>): Promise<T>
  discard(): Promise<void>
  isFinished(): boolean
}

export const DraftKeyContext = createContext<string | null>(null)

/** The key of the draft that the surrounding form keeps. */
export function useDraftKey(): string | null {
  return use(DraftKeyContext)
}

export function useDraft<Values extends object>(
  { values, reset }: { values: Values; reset(values: Values): void },
  options: DraftOptions<Values>,
): Draft {
  const { journal } = useAccount()
  const { reportError } = useServices()
  const today = useToday()
  const key = options.draftKey ?? null
  const [opened] = useState(options.initial)
  const [renewed, setRenewed] = useState<Values>()
  const initial = renewed ?? opened
  const [origin, setOrigin] = useState<Draft['state']>(key ? 'loading' : 'new')
  const [draftedOn, setDraftedOn] = useState(today)
  const finished = useRef(false)
  const edited = !isEqual(values, initial)
  const isFromEarlierDay = key !== null && draftedOn < today
  const day = dayItHappened(values)

  function startAfresh(): void {
    setRenewed({ ...options.initial })
    setDraftedOn(today)
    setOrigin('new')
  }
  useLayoutEffect(() => {
    if (renewed) reset(renewed)
  }, [renewed, reset])
  // A blank form that stayed open overnight would give today's work yesterday's date.
  if (isFromEarlierDay && !edited) startAfresh()

  async function finishWith<T>(work: (writer: Writer) => Promise<T>): Promise<T> {
    const result = await journal.write(async (writer) => {
      if (key) await writeDraft(writer.db, key, null)
      return work(writer)
    })
    finished.current = true
    return result
  }

  const load = useEffectEvent((from: string) => {
    const schema = options.draftSchema ?? draftValues(options.schema, initial)
    void journal
      .read((db) => readDraft(db, from, schema))
      .catch((error: unknown) => reportError('draft', error))
      .then((found) => {
        setOrigin(found ? 'restored' : 'new')
        if (!found) return
        reset({ ...initial, ...found.values })
        setDraftedOn(found.draftedOn)
      })
  })
  useEffect(() => {
    if (key) load(key)
  }, [key])

  useEffect(() => {
    if (!key || origin === 'loading') return
    const keep = async ({ db }: Writer): Promise<void> => {
      if (!finished.current) await writeDraft(db, key, edited ? { values, draftedOn } : null)
    }
    // If the phone is too full for a draft, the save will say so.
    journal.write(keep).catch((error: unknown) => reportError('draft', error))
  }, [journal, reportError, key, origin, edited, values, draftedOn])

  return {
    key,
    state: isFromEarlierDay && edited ? 'old' : origin,
    draftedOn,
    earlierDay: day !== null && day < today ? day : null,
    edited,
    startAfresh,
    carryOn() {
      if (!isFromEarlierDay) return
      setDraftedOn(today)
      setOrigin('restored')
    },
    finishWith,
    discard: () => finishWith(async () => undefined),
    isFinished: () => finished.current,
  }
}
