import type { Handlers } from './calls'

export function assistantHandlers(): Handlers {
  return {}
}
