import type { Step } from './history'
import type { Play } from './play'
import { brokenIn } from './promises'

const STEPS_AT_A_TIME = [6, 2, 1]

/** Leaves out the steps that are not needed to break a promise, in far fewer plays than fast-check. */
export async function shrink(play: Play, history: Step[], promise: string): Promise<Step[]> {
  let steps = history
  for (const size of STEPS_AT_A_TIME) {
    for (let start = steps.length - size; start >= 0; start -= size) {
      const fewer = steps.toSpliced(start, size)
      if (brokenIn(await play(fewer)).some((broken) => broken.promise === promise)) steps = fewer
    }
  }
  return steps
}
