import '@testing-library/react-native/dont-cleanup-after-each'
import { cleanupAsync, configure } from '@testing-library/react-native'
import { Image } from 'react-native'
import { unlabelledControls } from './accessibility'
import { isRunning } from './app'
import { discardPhones } from './phone'
import { loadRoutes } from './routes'

// FlashList draws nothing until it has measured, and a test has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}))

// A sheet looks up its scroll view's native handle, and a test has no native views.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }))

// jest-expo's image loader is called with callbacks, and React Native now expects a promise.
jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSize) => onSize(2000, 1500))

// Node has these and Hermes does not, so code that needs one must fail here too.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
]) {
  Reflect.deleteProperty(Intl, name)
}

// The app runs on real timers and a real database, and tests wait for what it shows.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
configure({ asyncUtilTimeout: 15_000 })
loadRoutes()

afterEach(async () => {
  const unlabelled = isRunning() ? unlabelledControls() : []
  await cleanupAsync()
  await discardPhones()
  expect(unlabelled).toEqual([])
})

// Charts and toasts leave timers behind, which would fire after Jest has torn the file down.
const timers: NodeJS.Timeout[] = []
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(...call) {
    timers.push(Reflect.apply(...call))
    return timers.at(-1)
  },
})
afterAll(() => timers.forEach((timer) => clearTimeout(timer)))
