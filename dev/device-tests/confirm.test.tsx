import { Alert } from 'react-native'
import { confirm } from '@/device/confirm'

const QUESTION = { title: 'Delete H1?', confirmLabel: 'Delete', cancelLabel: 'Keep' }
const alert = jest.spyOn(Alert, 'alert').mockReturnValue()

function ask(more = {}) {
  const answer = confirm({ ...QUESTION, ...more })
  const [, , buttons, { onDismiss }] = alert.mock.lastCall
  return { answer, onDismiss, button: (label) => buttons.find(({ text }) => text === label) }
}

it.each([
  ['Delete', true],
  ['Keep', false],
])('takes %s for %s', async (label, expected) => {
  const { answer, button } = ask()

  button(label).onPress()

  expect(await answer).toBe(expected)
})

it('takes Back or a tap outside for no', async () => {
  const { answer, onDismiss } = ask()

  onDismiss()

  expect(await answer).toBe(false)
})

it('marks a destructive answer', () => {
  expect(ask({ destructive: true }).button('Delete').style).toBe('destructive')
})
