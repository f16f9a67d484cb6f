import { onReconnect, serverAt } from '@/device/network'
import { nativeModule } from './support/nativeModule'

const NONE = { type: 'NONE', isConnected: false }
const MOBILE = { type: 'CELLULAR', isConnected: true }
const WIFI = { type: 'WIFI', isConnected: true }

const changeTo = (state) => nativeModule('ExpoNetwork').emit('onNetworkStateChanged', { ...state })

it.each([
  ['a lost signal', [NONE], 0],
  ['a signal that only changes its strength', [MOBILE, MOBILE, MOBILE], 1],
  ['a signal that comes back', [MOBILE, NONE, MOBILE], 2],
  ['a change to Wi-Fi', [MOBILE, WIFI], 2],
])('counts the connections of %s', (_name, states, times) => {
  const listener = jest.fn()
  onReconnect(listener)

  states.forEach(changeTo)

  expect(listener).toHaveBeenCalledTimes(times)
})

it('stops listening', () => {
  const listener = jest.fn()
  const stop = onReconnect(listener)

  stop()
  changeTo(WIFI)

  expect(listener).not.toHaveBeenCalled()
})

it('names the setting that a build lacks', () => {
  expect(() => serverAt(undefined)).toThrow('EXPO_PUBLIC_SERVER_URL')
})
