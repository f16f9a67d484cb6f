import { Picker } from '@react-native-picker/picker'
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native'
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp'
import { router } from 'expo-router'
import { Children, type ReactElement } from 'react'
import { Platform } from 'react-native'

type Element = typeof screen.root
type Name = string | RegExp

const CONTROL = /^(button|radio|checkbox|switch|tab)$/

/** Where several controls have one name, this is the last, which is the one on top. */
export async function control(name: Name): Promise<Element> {
  const controls = await screen.findAllByRole(CONTROL, { name, disabled: false })
  return controls.at(-1) as Element
}

// A test has no layout, so every touch is on one spot, and only its time tells it from the last.
let touchedAtMs = 0

export function touchAfter(pauseMs: number): object {
  touchedAtMs += pauseMs
  return { timeStamp: touchedAtMs, nativeEvent: { pageX: 0, pageY: 0 } }
}

/** A choice is named with its field, as in `Queen seen: Yes`. */
export async function tap(name: Name): Promise<void> {
  await fireEventAsync.press(await control(name), touchAfter(1000))
}

export async function tapAll(...names: Name[]): Promise<void> {
  for (const name of names) await tap(name)
}

/** The second tap of a double tap, which lands on this control. */
export async function slipOnto(name: Name): Promise<void> {
  await fireEventAsync.press(await control(name), touchAfter(150))
}

export async function type(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text)
}

/** Chooses from a `PickerField`. */
export async function pick(label: string, optionLabel: string): Promise<void> {
  if (Platform.OS === 'ios') await tap(new RegExp(`^${escapeRegExp(label)}: `))
  const [picker, value] = await waitFor(() => {
    const found = screen
      .UNSAFE_getAllByType(Picker)
      .findLast(({ props }) => props.accessibilityLabel === label)
    const items = Children.toArray(found?.props.children) as ReactElement<{
      label: string
      value: string
    }>[]
    const item = items.find(({ props }) => props.label === optionLabel)
    if (!found || !item) throw new Error(`${label} does not offer ${optionLabel}`)
    return [found, item.props.value]
  })
  await fireEventAsync(picker, 'valueChange', value)
  if (Platform.OS === 'ios') await tap('Done')
}

/** Chooses in a `DayField`, or with the label `Date` or `Time` in an `InstantField`. */
export async function pickDate(label: string, date: Date): Promise<void> {
  await tap(new RegExp(`^${label}: `))
  await fireEventAsync(await screen.findByTestId('date picker'), 'pick', date)
}

/** Fails unless the text is on screen, or comes soon. */
export async function expectShown(text: Name): Promise<void> {
  await screen.findAllByText(text)
}

/** Fails unless the text is off the screen, or goes soon. */
export async function expectGone(text: Name): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0))
}

/** The system's Back. */
export async function goBack(): Promise<void> {
  await act(async () => router.back())
}

/** Matching texts from the top of a list down. A list reuses its rows, so the tree's order differs. */
export function textsInList(pattern: RegExp): string[] {
  function rowOf(element: Element | null): number {
    if (!element) return 0
    return typeof element.props.index === 'number' ? element.props.index : rowOf(element.parent)
  }
  const found = screen.queryAllByText(pattern).sort((a, b) => rowOf(a) - rowOf(b))
  return found.map((element) => element.children.join(''))
}
