import type { Page } from 'playwright-core'
import { fill, tap } from '../../browser/device'
import type { Scene } from '../scene'

const path = '/assistant'

async function ask(page: Page, question: string): Promise<void> {
  await fill(page, 'Question', question)
  await tap(page, 'Send')
  await page.getByText(question).last().waitFor()
}

export const scenes: Scene[] = [
  { name: 'assistant', path },
  {
    name: 'assistant-answer',
    path,
    prepare: (page) => tap(page, /^(Which hives need attention\?|Attention)$/),
  },
  {
    name: 'assistant-typed',
    path,
    prepare: (page) => ask(page, 'Where was the queen not seen in the last 2 visits?'),
  },
  { name: 'assistant-long', path, prepare: (page) => ask(page, 'How much honey in total?') },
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
