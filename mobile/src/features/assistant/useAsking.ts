import {
  assistantPhrases,
  suggestionFor,
  type Answer,
  type Suggestion,
} from '@broodbook/domain/assistant'
import { useState } from 'react'
import { useFailureText } from '@/core/i18n'
import { useServices } from '@/core/services'
import { useAccount, usePreferences } from '@/core/session'
import { announce, useAction, useCaveat } from '@/core/ui'
import { answerOnPhone, answerOnServer, type WeightReader } from './answers'
import { saveAnswer, saveQuestion, type Question } from './chat'

export type Attempt = { state: 'waiting' } | { state: 'failed'; error: unknown }

export interface Asking {
  /** The latest try at each question since the app started, by its id. */
  attempts: Record<string, Attempt>
  suggest(name: Suggestion): void
  /** Resolves once the question is saved. The answer follows. */
  send(text: string): Promise<void>
  retry(question: Question): void
}

export function useAsking(readWeights: WeightReader): Asking {
  const { journal, api } = useAccount()
  const { reportError } = useServices()
  const preferences = usePreferences()
  const explain = useFailureText()
  const readCaveat = useCaveat()
  const means = { journal, api, preferences, readWeights }
  const [attempts, setAttempts] = useState<Asking['attempts']>({})

  async function settle(question: Question, coming: Promise<Answer>): Promise<void> {
    const note = (attempt: Attempt): void =>
      setAttempts((all) => ({ ...all, [question.id]: attempt }))
    note({ state: 'waiting' })
    try {
      const [answer, { sentence }] = await Promise.all([coming, readCaveat()])
      const text = sentence ? `${sentence}\n${answer.text}` : answer.text
      await journal.write((writer) => saveAnswer(writer, question, { ...answer, text }))
      announce(text)
    } catch (error) {
      reportError('action', error)
      note({ state: 'failed', error })
      announce(explain(error))
    }
  }

  function save(text: string): Promise<Question> {
    return journal.write((writer) => saveQuestion(writer, text))
  }

  const suggest = useAction(async (name: Suggestion) => {
    const question = await save(assistantPhrases[preferences.locale](`${name}.ask`))
    await settle(question, answerOnPhone(means, question.text, name))
  })

  return {
    attempts,
    suggest: suggest.run,
    async send(text) {
      const question = await save(text)
      void settle(question, answerOnServer(means, text))
    },
    retry(question) {
      const { text } = question
      const name = suggestionFor(text)
      void settle(question, name ? answerOnPhone(means, text, name) : answerOnServer(means, text))
    },
  }
}
