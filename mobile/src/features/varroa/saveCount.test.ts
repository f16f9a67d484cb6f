import { adderTo, emptyJournal } from '@broodbook/dev/testing/journal'
import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { expect, it } from 'vitest'
import { readWholeJournal } from '@/core/journal'
import { countValues } from './countValues'
import { saveCount } from './saveCount'

const CONTEXT = { thresholds: DEFAULT_PREFERENCES, flagNote: 'Mites', taskTitle: 'Treat' }

it('gives no flag or task to a colony that died after they were switched on', async () => {
  const journal = await emptyJournal()
  const add = adderTo(journal)
  const apiary = await add('apiary')
  const { id } = await add('hive', { apiaryId: apiary.id, status: 'dead' })
  const high = { ...countValues(id), finalCount: 71, days: 1, setRedFlag: true, addTask: true }

  await journal.write((writer) => saveCount(writer, high, CONTEXT))

  expect(await journal.read(readWholeJournal)).toMatchObject({
    varroaCount: [{ severity: 'high' }],
    hive: [{ flag: 'none' }],
    task: [],
  })
})
