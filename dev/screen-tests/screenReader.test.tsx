import { AccessibilityInfo, Platform } from 'react-native'
import { expectShown, KEEPER, launch, newPhone, phoneWithHive, tap, type, waitFor } from './support'

const announcing = jest.mocked(
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility,
)

beforeEach(() => announcing.mockClear())

const spoken = () => announcing.mock.calls.map(([text]) => text)

function expectSpoken(pattern: RegExp, times = 1) {
  return waitFor(() => expect(spoken().filter((text) => pattern.test(text))).toHaveLength(times))
}

it('says that the password is wrong, at each try', async () => {
  const phone = newPhone()
  phone.server.accounts.signUp(KEEPER)
  await launch(phone)
  await type('E-mail', KEEPER.email)
  await type('Password', 'not the password')

  await tap('Sign in')
  await expectSpoken(/password/)
  await tap('Sign in')
  await expectSpoken(/password/, 2)
})

it('says a field’s error with its label, at each Save', async () => {
  const { phone, hive } = await phoneWithHive()
  await launch(phone, `/hive/${hive.id}/edit`)
  await type('Name', '')

  await tap('Save')
  await expectSpoken(/^Name: /)
  await tap('Save')
  await expectSpoken(/^Name: /, 2)
})

it('says an answer when it comes, and not again when the chat is reopened', async () => {
  const { phone, hive } = await phoneWithHive()
  const at = new Date().toISOString()
  await phone.add('inspection', { hiveId: hive.id, at, swarmSigns: 'chargedCells' })
  await launch(phone, '/assistant')
  await tap('Which hives show swarm signs?')
  await expectSpoken(/H1: .* Charged cells/)

  await launch(phone, '/assistant')

  await expectShown('Charged cells')
  await expectSpoken(/H1: .* Charged cells/, 1)
})
