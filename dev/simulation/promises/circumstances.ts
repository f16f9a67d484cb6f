import type { Ending } from '../ending'
import type { Step } from '../history'

export function countSteps({ steps }: Ending, ...names: Step['step'][]): number {
  return steps.filter(({ step }) => names.includes(step)).length
}

export function had(ending: Ending, ...names: Step['step'][]): boolean {
  return countSteps(ending, ...names) > 0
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
