import { useState } from 'react'
import type { Scope } from '@/core/data'
import type { Binding } from '@/core/forms'

export interface ScopeChoice extends Binding<Scope> {
  /** How many hives the work was done on. */
  count: number
}

/** An entry of work on many hives starts with `first`. Any other entry stands for its whole act. */
export function useScope(count: number, first: Scope = 'one'): ScopeChoice {
  const [value, onChange] = useState<Scope>(count > 1 ? first : 'all')
  return { value, onChange, count }
}

/** The entry's act, while a form stands for all the hives of work on many. */
export function batchIdOf(
  { count, value }: ScopeChoice,
  saved?: { actId: string | null },
): string | null {
  return saved && count > 1 && value === 'all' ? saved.actId : null
}
