import type { Handlers } from './calls'

export function devicesHandlers(): Handlers {
  return {}
}
