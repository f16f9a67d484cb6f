import { createContext, use, useEffect, useState } from 'react'
import { useServices, type Question } from '@/core/services'
import { useAction, type Action } from '@/core/ui'

/** What a form's fields have to settle before it is saved. */
export interface BeforeSave {
  questions: Set<Question>
  isWorking: boolean
  waitFor(work: Promise<unknown>): void
  /** False if some of the work failed. */
  finishWork(): Promise<boolean>
  /** False as soon as the keeper says no. */
  askQuestions(): Promise<boolean>
}

export const BeforeSaveContext = createContext<BeforeSave | undefined>(undefined)

export function useBeforeSave(): BeforeSave {
  const { confirm } = useServices()
  const [questions] = useState(() => new Set<Question>())
  const [underWay, setUnderWay] = useState<Promise<unknown>[]>([])
  return {
    questions,
    isWorking: underWay.length > 0,
    waitFor(work) {
      const forget = (): void => setUnderWay((all) => all.filter((one) => one !== work))
      setUnderWay((all) => [...all, work])
      work.then(forget, forget)
    },
    async finishWork() {
      return (await Promise.allSettled(underWay)).every(({ status }) => status === 'fulfilled')
    },
    async askQuestions() {
      for (const question of [...questions]) if (!(await confirm(question))) return false
      return true
    },
  }
}

/** Like `useAction`, for work that fills a field in. Save waits for it. */
export function useFieldAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const beforeSave = use(BeforeSaveContext)
  return useAction((...args: Args) => {
    const working = work(...args)
    beforeSave?.waitFor(working)
    return working
  })
}

/** While a field has a question, Save asks it first. */
export function useSaveQuestion(question: Question | false): void {
  const questions = use(BeforeSaveContext)?.questions
  useEffect(() => {
    if (!question) return
    questions?.add(question)
    return () => void questions?.delete(question)
  }, [questions, question])
}
