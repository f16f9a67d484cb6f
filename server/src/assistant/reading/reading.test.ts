import { judge } from '@broodbook/dev/bench/assistant/judge'
import { readSet } from '@broodbook/dev/bench/assistant/labels'
import { expect, it } from 'vitest'

it.each(readSet('practice'))('reads or declines $turns as labelled', async (question) => {
  const verdict = question.labels.includes('other') ? 'declined' : 'right'

  expect(await judge(question, null)).toMatchObject({ verdict })
})
