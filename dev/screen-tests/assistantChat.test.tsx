import type { Answer, Query, Reading } from '@broodbook/domain/assistant'
import { inDays } from '../testing/records'
import { expectShown, launch, phoneWithHive, tap, type, type Phone } from './support'

const strongest: Query = { measure: 'bees', operation: 'most' }

/** Asks a server that reads every question in one way, and returns what it is sent. */
async function askWith(phone: Phone, reading: Partial<Reading>) {
  const sent: unknown[] = []
  phone.server.handlers['POST /assistant'] = ({ body }): Answer => {
    sent.push(body)
    return {
      text: 'Well?',
      citations: [],
      basis: null,
      reading: { query: null, offers: [], next: null, ...reading },
    }
  }
  await launch(phone, '/assistant')
  await type('Question', 'Who is mightiest?')
  await tap('Send')
  return sent
}

async function phoneWithBees() {
  const { phone, hive } = await phoneWithHive()
  await phone.add('inspection', { hiveId: hive.id, at: inDays(-1), framesOfBees: 12 })
  return { phone, hive }
}

it('answers an offered reading on the phone', async () => {
  const { phone } = await phoneWithBees()
  await askWith(phone, { offers: [{ label: 'The strongest', query: strongest }] })

  await tap('The strongest')

  await expectShown('12 frames')
})

it('answers a query that is handed back, and sends it with the next question', async () => {
  const { phone } = await phoneWithBees()
  const sent = await askWith(phone, { query: strongest, next: 'answerOnPhone' })
  await expectShown('12 frames')
  phone.server.handlers['POST /assistant'] = ({ body }): Answer => {
    sent.push(body)
    return { text: 'Carried on.', citations: [], basis: null }
  }

  await type('Question', 'And in May?')
  await tap('Send')

  await expectShown('Carried on.')
  expect(sent[1]).toMatchObject({ chat: { previous: strongest } })
})

it('asks about the hive whose screen led there', async () => {
  const { phone, hive } = await phoneWithBees()
  await launch(phone, `/hive/${hive.id}`)

  await tap('Ask about this hive')
  await tap('How is H1 doing?')

  await expectShown(/^H1 — Overview/)
})

it('leads from a long answer to the list of its hives', async () => {
  const { phone, hive } = await phoneWithBees()
  for (let number = 2; number <= 13; number++) {
    await phone.add('hive', { apiaryId: hive.apiaryId, name: `H${number}`, flag: 'red' })
  }
  await launch(phone, '/assistant')
  await tap('Which hives need attention?')
  await expectShown('And 2 more.')

  await tap('Show the whole list')

  await expectShown(/^1 filter/)
})
