import { memoize } from 'es-toolkit/function/memoize'
import type { NativeModule } from 'expo'

type Module = InstanceType<typeof NativeModule>

const core = jest.requireMock('expo-modules-core')
const newMockOf = core.requireOptionalNativeModule

/**
 * jest-expo's mock of a native module, on which the library's own JavaScript runs. jest-expo makes
 * a new one for each caller. This one is shared by the library and the test, and can emit events.
 */
export const nativeModule = memoize((name: string): Module => {
  // jest-expo has no mocks of the modules that only Android has.
  const { addListener, ...members } = newMockOf(name) ?? {}
  return Object.assign(new core.NativeModule(), members, { __expo_module_name__: name })
})

/** The tests stand for a release build, and the libraries know Expo Go by its module. */
function find(name: string): Module | null {
  return name === 'ExpoGo' ? null : nativeModule(name)
}
core.requireNativeModule = find
core.requireOptionalNativeModule = find

/** Gives a native module these members, made anew for each test. */
export function standIn<Members extends object>(
  name: string,
  make: () => Members,
): Module & Members {
  beforeEach(() => void Object.assign(nativeModule(name), make()))
  return Object.assign(nativeModule(name), make())
}
