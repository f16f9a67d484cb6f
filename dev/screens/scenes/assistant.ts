import type { Page } from 'playwright-core'
import { fill, shown, tap } from '../../browser/device'
import type { Scene } from '../scene'

const path = '/assistant'

async function ask(page: Page, question: string): Promise<void> {
  await fill(page, 'Question', question)
  await tap(page, 'Send')
  await shown(page, question).waitFor()
  await shown(page, 'Looking through your records').waitFor({ state: 'hidden' })
}

export const scenes: Scene[] = [
  { name: 'assistant', path },
  {
    name: 'assistant-answer',
    path,
    async prepare(page) {
      await tap(page, /^(Which hives need attention\?|Attention)$/)
      await shown(page, 'These need attention:').waitFor()
    },
  },
  {
    name: 'assistant-typed',
    path,
    prepare: (page) => ask(page, 'Where was the queen not seen in the last 2 visits?'),
  },
  { name: 'assistant-long', path, prepare: (page) => ask(page, 'How much did I harvest?') },
  { name: 'assistant-unsure', path, prepare: (page) => ask(page, 'Will it rain on Saturday?') },
  {
    name: 'assistant-offline',
    path,
    async prepare(page) {
      await page.context().setOffline(true)
      await ask(page, 'When did I last inspect H1?')
    },
  },
  { name: 'assistant-empty', path, account: 'empty' },
]
