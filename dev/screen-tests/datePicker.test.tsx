import { NativeModules, Platform } from 'react-native'
import { act, launch, phoneWithHive, saved, screen, tap, waitFor } from './support'

// The phone's own picker needs the app's theme and words, so it is tested inside the app.

const MAY_DAY = new Date(2020, 4, 1, 12).getTime()
const dialog = { open: jest.fn() }

// The library looks for Android's four dialogs as it loads.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = dialog
}
const { DatePicker } = jest.requireActual('@/device/DatePicker')

async function editHive() {
  const { phone, hive } = await phoneWithHive()
  phone.services.DatePicker = DatePicker
  await launch(phone, `/hive/${hive.id}/edit`)
  return phone
}

const openPicker = () => tap(/^Established/)

async function savedFields(phone) {
  await tap('Save')
  return (await saved(phone)).map(({ fields }) => fields)
}

function onAndroid() {
  beforeEach(() => dialog.open.mockReset())

  it('takes the day chosen in the dialog', async () => {
    const phone = await editHive()
    dialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: MAY_DAY })

    await openPicker()

    expect(await savedFields(phone)).toEqual([{ establishedOn: '2020-05-01' }])
  })

  it.each([
    ['was dismissed', async () => ({ action: 'dismissedAction' })],
    ['failed', () => Promise.reject(new Error('Not attached to an Activity'))],
  ])('opens again after the dialog %s', async (_name, answer) => {
    await editHive()
    dialog.open.mockImplementation(answer)

    await openPicker()
    await openPicker()

    await waitFor(() => expect(dialog.open).toHaveBeenCalledTimes(2))
  })
}

function onIos() {
  it.each([
    ['Done', [{ establishedOn: '2020-05-01' }]],
    ['Close', []],
  ])('after a day is touched and then %s, saves %j', async (button, fields) => {
    const phone = await editHive()
    await openPicker()
    const calendar = await waitFor(() => screen.UNSAFE_getByType('RNDateTimePicker'))

    await act(async () => calendar.props.onChange({ nativeEvent: { timestamp: MAY_DAY } }))
    await tap(button)

    expect(await savedFields(phone)).toEqual(fields)
  })
}

describe('the system’s date picker', Platform.OS === 'ios' ? onIos : onAndroid)
