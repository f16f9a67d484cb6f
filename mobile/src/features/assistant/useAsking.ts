import {
  assistantPhrases,
  hivesAnswering,
  settle,
  suggestedQuery,
  suggestionFor,
  type Answer,
  type Offer,
  type Query,
  type Suggestion,
} from '@broodbook/domain/assistant'
import { dayOf } from '@broodbook/domain/dates'
import { router } from 'expo-router'
import { useState } from 'react'
import { useFailureText } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useServices } from '@/core/services'
import { useAccount, usePreferences } from '@/core/session'
import { announce, useAction, useCaveat } from '@/core/ui'
import { answerOnPhone, answerOnServer } from './answers'
import { readQueryBefore, saveAnswer, saveQuestion, type Question } from './chat'
import { readFacts, type Readers } from './readFacts'

type Answering = () => Promise<Answer>

export type Attempt = { state: 'waiting' } | { state: 'failed'; error: unknown; again: Answering }

export interface Asking {
  /** The latest try at each question since the app started, by its id. */
  attempts: Record<string, Attempt>
  suggest(name: Suggestion): void
  take(offer: Offer): void
  /** Resolves once the question is saved. The answer follows. */
  send(text: string): Promise<void>
  retry(question: Question): void
  /** Opens the list of all that answers a query today. */
  showAll(query: Query): void
}

/** `hiveId` is the hive that the keeper chose to ask about. */
export function useAsking(readers: Readers, hiveId: string | null): Asking {
  const { journal, api } = useAccount()
  const { reportError, hour12 } = useServices()
  const preferences = usePreferences()
  const explain = useFailureText()
  const readCaveat = useCaveat()
  const means = { ...readers, journal, api, preferences, hour12 }
  const [attempts, setAttempts] = useState<Asking['attempts']>({})

  async function attempt(question: Question, answering: Answering): Promise<void> {
    const note = (latest: Attempt): void =>
      setAttempts((all) => ({ ...all, [question.id]: latest }))
    note({ state: 'waiting' })
    try {
      const [answer, { sentence }] = await Promise.all([answering(), readCaveat()])
      const text = sentence ? `${sentence}\n${answer.text}` : answer.text
      await journal.write((writer) => saveAnswer(writer, question, { ...answer, text }))
      announce(text)
    } catch (error) {
      reportError('action', error)
      note({ state: 'failed', error, again: answering })
      announce(explain(error))
    }
  }

  function save(text: string): Promise<Question> {
    return journal.write((writer) => saveQuestion(writer, text))
  }

  function onPhone(query: Query): Answering {
    return () => answerOnPhone(means, settle(query, dayOf(new Date())) ?? query)
  }

  function onServer(question: Question): Answering {
    return async () => {
      const previous = await journal.read((db) => readQueryBefore(db, question))
      return answerOnServer(means, question.text, { previous, hiveId })
    }
  }

  function queryFor(name: Suggestion): Query {
    return { ...suggestedQuery(name, dayOf(new Date())), hiveIds: hiveId ? [hiveId] : [] }
  }

  const take = useAction(async ({ label, query }: Offer) =>
    attempt(await save(label), onPhone(query)),
  )

  const showAll = useAction(async (query: Query) => {
    if (query.measure === 'tasks' || query.measure === 'doneTasks') {
      return router.navigate(routes.tasks)
    }
    const hiveIds = hivesAnswering(await readFacts(means, query, new Date()), query)
    const [only, another] = hiveIds
    router.navigate(
      only && !another
        ? routes.hive(only)
        : routes.hives({ show: 'these', hiveIds: hiveIds.join() }),
    )
  })

  return {
    attempts,
    take: take.run,
    showAll: showAll.run,
    suggest(name) {
      take.run({
        label: assistantPhrases[preferences.locale](`ask.${name}`),
        query: queryFor(name),
      })
    },
    async send(text) {
      const question = await save(text)
      void attempt(question, onServer(question))
    },
    retry(question) {
      const last = attempts[question.id]
      const name = suggestionFor(question.text)
      const afresh = name ? onPhone(queryFor(name)) : onServer(question)
      void attempt(question, last?.state === 'failed' ? last.again : afresh)
    },
  }
}
