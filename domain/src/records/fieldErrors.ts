import type { z } from 'zod'

/** Maps a field to a message code, which the app translates. */
export type FieldErrors = Record<string, string>

const MESSAGE_CODE = /^[a-z_]+$/

/** A schema's own messages are codes already; zod's built-in ones are English sentences. */
export function messageCode(issue: Pick<z.core.$ZodIssue, 'code' | 'message'>): string {
  if (MESSAGE_CODE.test(issue.message)) return issue.message
  if (issue.code === 'too_big' || issue.code === 'too_small') return issue.code
  return /received (undefined|null)$/.test(issue.message) ? 'required' : 'invalid'
}

export function fieldErrors(issues: readonly z.core.$ZodIssue[]): FieldErrors {
  const errors: FieldErrors = {}
  for (const issue of issues) errors[String(issue.path[0] ?? 'body')] ??= messageCode(issue)
  return errors
}
