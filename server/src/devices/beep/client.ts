import { upstreamFailed } from '@broodbook/server/http/ApiError'
import axios, { type AxiosRequestConfig } from 'axios'
import { LRUCache } from 'lru-cache'
import type { z } from 'zod'
import { LinkExpired } from '../provider'

export interface Answer {
  status: number
  /** An error's body is often a bare string. */
  data: unknown
}

export type Call = (token: string | null, request: AxiosRequestConfig) => Promise<Answer>

export function failed(): never {
  throw upstreamFailed('device provider')
}

export function bodyOf<T>(schema: z.ZodType<T>, { status, data }: Answer): T {
  const parsed = schema.safeParse(data)
  return status === 200 && parsed.success ? parsed.data : failed()
}

export function beepClient(url: string, timeoutMs: number): Call {
  const http = axios.create({
    baseURL: `${url}/api`,
    // Without it, a bad token is sent on to a login page.
    headers: { Accept: 'application/json' },
    maxRedirects: 0,
    validateStatus: null,
  })
  // BEEP limits each user's calls, and all sign-ins from this server together.
  const resting = new LRUCache<string, true>({ max: 10_000 })

  return async (token, request) => {
    const caller = token ?? 'sign-in'
    if (resting.has(caller)) failed()
    const answer = await http
      .request<unknown>({
        ...request,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: AbortSignal.timeout(timeoutMs),
      })
      .catch(failed)

    if (answer.status === 429) {
      resting.set(caller, true, { ttl: (Number(answer.headers['retry-after']) || 60) * 1000 })
    }
    if (token && [401, 403].includes(answer.status)) throw new LinkExpired()
    return answer
  }
}
