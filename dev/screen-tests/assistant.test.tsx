import { chatMessages } from '@/core/journal'
import { Refused } from '../memoryServer/calls'
import { a, inDays } from '../testing/records'
import {
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  screen,
  tap,
  type,
  waitFor,
  type Phone,
} from './support'

async function ask(question: string) {
  await type('Question', question)
  await tap('Send')
}

function questionsSent(phone: Phone) {
  return phone.server.calls.filter(({ path }) => path === '/assistant')
}

it('answers a suggested question with no signal, and its citation opens the record', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('inspection', {
    hiveId: hive.id,
    at: inDays(-1),
    swarmSigns: 'chargedCells',
    note: 'Five cells',
  })
  phone.disconnect()
  await launch(phone, '/assistant')

  await tap('Which hives show swarm signs?')
  await expectShown('Charged cells')
  await tap(/^H1 · Yesterday/)

  await screen.findByDisplayValue('Five cells')
})

it('says what is sent before the first typed question, and only then', async () => {
  const { phone } = await phoneWithHive()
  await launch(phone, '/assistant')

  await ask('Is H1 gentle?')
  await expectShown('I found no matching record.')
  await launch(phone, '/assistant')
  await ask('Is H1 strong?')

  await waitFor(() => expect(screen.getAllByText('I found no matching record.')).toHaveLength(2))
  expect(phone.dialogs.asked).toMatchObject([{ title: 'Send records with your question?' }])
})

it('sends nothing and keeps the text when the keeper does not agree', async () => {
  const { phone } = await phoneWithHive()
  phone.dialogs.answer = false
  await launch(phone, '/assistant')

  await ask('Is H1 gentle?')
  await waitFor(() => expect(phone.dialogs.asked).toHaveLength(1))

  await screen.findByDisplayValue('Is H1 gentle?')
  expect(questionsSent(phone)).toEqual([])
})

it('keeps a question asked offline through a restart, and answers it on Retry', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('inspection', { hiveId: hive.id, at: inDays(-1) })
  phone.disconnect()
  await launch(phone, '/assistant')
  await ask('Is H1 gentle?')
  await expectShown('Offline — try again when connected')

  phone.reconnect()
  await launch(phone, '/assistant')
  await tap('Retry')

  await expectShown('These inspections match.')
  expect(screen.getAllByText('Is H1 gentle?')).toHaveLength(1)
})

it('still offers Retry for a failed question after a later one is answered', async () => {
  const { phone } = await phoneWithHive()
  phone.server.handlers['POST /assistant'] = () => {
    throw new Refused(502, 'upstream_failed')
  }
  await launch(phone, '/assistant')

  await ask('Is H1 gentle?')
  await tap('Mites')

  await expectShown(/^Mites · latest/)
  await expectShown('The server has a problem. Try again in a moment.')
  await expectShown('Retry')
})

it('says when a cited record has been deleted', async () => {
  const { phone } = await phoneWithHive()
  const citations = [{ recordType: 'inspection' as const, recordId: a('inspection').id }]
  await phone.add('chatMessage', { role: 'assistant', text: 'H1 was calm.', citations })
  await launch(phone, '/assistant')

  await expectShown('This record has been deleted')
})

it('folds a long answer until it is asked for', async () => {
  const { phone } = await phoneWithHive()
  const lines = Array.from({ length: 30 }, (_, index) => `• H${index + 1}: Queenless`)
  await phone.add('chatMessage', { role: 'assistant', text: ['These:', ...lines].join('\n') })
  await launch(phone, '/assistant')
  await expectShown('H5')
  await expectGone('H30')

  await tap('20 more')

  await expectShown('H30')
})

it('clears the chat', async () => {
  const { phone } = await phoneWithHive()
  await phone.add('chatMessage', { text: 'Is H1 gentle?' })
  await launch(phone, '/assistant')

  await tap('Clear chat')

  await expectGone('Is H1 gentle?')
  expect(await phone.read(async (db) => db.$count(chatMessages))).toBe(0)
})
