import type { Ending } from '../ending'
import type { Step } from '../history'

export function had({ steps }: Ending, ...names: Step['step'][]): boolean {
  return steps.some(({ step }) => names.includes(step))
}

/** Whether a restore came before each of the three phones had synced since the last one. */
export function hadUnnoticedRestore({ steps }: Ending): boolean {
  let unsynced = new Set<number>()
  for (const step of steps) {
    if (step.step === 'sync' && !step.fault) unsynced.delete(step.phone)
    if (step.step !== 'restore') continue
    if (unsynced.size > 0) return true
    unsynced = new Set([0, 1, 2])
  }
  return false
}

export function isListed({ phones }: Ending, recordId: string): boolean {
  return phones.some(({ failures }) => failures.some(({ id }) => id === recordId))
}

export function everFailed(ending: Ending, recordId: string): boolean {
  return ending.diary.troubled.has(recordId) || isListed(ending, recordId)
}

export function hadRequestRefused({ steps }: Ending): boolean {
  return steps.some((step) => step.step === 'sync' && step.fault === 'refused whole')
}
