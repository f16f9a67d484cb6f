import type { Handlers } from './calls'

export function weatherHandlers(): Handlers {
  return {}
}
