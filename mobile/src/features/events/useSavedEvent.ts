import { twinsOf, type Act } from '@broodbook/domain/acts'
import { joinsTwoHives } from '@broodbook/domain/hives'
import type { HiveEvent } from '@broodbook/domain/records'
import { useScope, type ScopeChoice } from '@/core/acts'
import type { Scope } from '@/core/data'

/** An event that is being edited. */
export interface SavedEvent {
  event: HiveEvent
  /** Null for an event from release 1.0 or from a file. */
  act: Act | null
  scope: ScopeChoice
}

export function useSavedEvent(event: HiveEvent, act: Act | null, first?: Scope): SavedEvent {
  const twins = joinsTwoHives(event) ? [] : twinsOf(act, 'event', event)
  return { event, act, scope: useScope(twins.length + 1, first) }
}
