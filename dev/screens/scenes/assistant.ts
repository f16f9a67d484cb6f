import type { Page } from 'playwright-core'
import { fill, shown, tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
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
    name: 'assistant-hive',
    path: `/hive/${demoId('H2')}`,
    async prepare(page) {
      await tap(page, 'Ask about this hive')
      await tap(page, 'How is H2 doing?')
      await shown(page, 'H2 — Overview').waitFor()
    },
  },
  { name: 'assistant-long', path, prepare: (page) => ask(page, 'How much did I harvest?') },
  { name: 'assistant-weather', path, prepare: (page) => ask(page, 'Will it rain tomorrow?') },
  { name: 'assistant-unsure', path, prepare: (page) => ask(page, 'Eggs and mites in H1?') },
  { name: 'assistant-which', path, prepare: (page) => ask(page, 'When did I feed this hive?') },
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
