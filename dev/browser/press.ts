import { setTimeout } from 'node:timers/promises'
import type { Locator, Page } from 'playwright-core'
import { DOUBLE_TAP, isSecondTap, type Tap } from '@/core/ui/doubleTaps'

const lastTaps = new WeakMap<Page, Tap>()

/** Taps a control. Where the app would take that for half of a double tap, it pauses first. */
export async function press(control: Locator): Promise<void> {
  // Hovering waits until the control is in view and has stopped moving.
  await control.hover()
  const { x = 0, y = 0, width = 0, height = 0 } = (await control.boundingBox()) ?? {}
  const tapNow = (): Tap => ({ x: x + width / 2, y: y + height / 2, atMs: performance.now() })

  const last = lastTaps.get(control.page())
  if (last && isSecondTap(last, tapNow())) await setTimeout(DOUBLE_TAP.ms)
  await control.click()
  lastTaps.set(control.page(), tapNow())
}
