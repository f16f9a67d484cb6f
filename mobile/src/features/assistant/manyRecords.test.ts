import { askPhone } from '@broodbook/dev/testing/askPhone'
import { adderTo, emptyJournal } from '@broodbook/dev/testing/journal'
import { inDays } from '@broodbook/dev/testing/records'
import { MAX_SUMMARY_RECORDS } from '@broodbook/domain/assistant'
import { expect, it } from 'vitest'

it('names a need whose records there was no room for', async () => {
  const journal = await emptyJournal()
  const add = adderTo(journal)
  const { id: apiaryId } = await add('apiary')
  const needy = await add('hive', { apiaryId, name: 'H1' })
  const busy = await add('hive', { apiaryId, name: 'H2' })
  await add('inspection', { hiveId: needy.id, at: inDays(-5), swarmSigns: 'chargedCells' })
  await add('inspection', { hiveId: needy.id, at: inDays(-3), swarmSigns: null })
  const visits = Array(MAX_SUMMARY_RECORDS).fill({ fields: { hiveId: busy.id, at: inDays(-1) } })
  await journal.write((writer) => writer.createMany('inspection', visits))

  const answer = await askPhone(journal, { measure: 'attention', operation: 'with' }, new Date())

  expect(answer).toMatch(/H1: .*cells/)
})
