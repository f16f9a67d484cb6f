import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import { diagnostics, reportUncaughtErrors } from '@/device/diagnostics'

/** Resolves when React Native's own handler, which ends the app, is called. */
function crash(error: Error) {
  return new Promise((resolve) => {
    ErrorUtils.setGlobalHandler((...call) =>
      resolve({ call, stored: AsyncStorage.getItem('errors') }),
    )
    reportUncaughtErrors()
    ErrorUtils.getGlobalHandler()(error, true)
  })
}

it('names the app’s version and the system', async () => {
  expect(await diagnostics.readDiagnostics()).toContain(`Broodbook 1.2.3 on ${Platform.OS}`)
})

it('stores an uncaught error before the app ends', async () => {
  const { stored } = await crash(new TypeError('weigh is not a function'))

  expect(await stored).toMatch(/During: uncaught.*is not a function/)
})

it('still hands the error on when it cannot be stored', async () => {
  const error = new RangeError('Invalid time value')
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('No space left'))

  expect((await crash(error)).call).toEqual([error, true])
})
