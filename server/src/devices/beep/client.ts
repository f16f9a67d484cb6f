import { whyUnanswered } from '@broodbook/server/http/whyUnanswered'
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios'
import { LRUCache } from 'lru-cache'
import type { z } from 'zod'
import { LinkExpired, ProviderBusy, ProviderFailed } from '../provider'

export interface Answer {
  status: number
  /** An error's body is often a bare string. */
  data: unknown
}

export type Call = (token: string | null, request: AxiosRequestConfig) => Promise<Answer>

export function bodyOf<T>(schema: z.ZodType<T>, { status, data }: Answer): T {
  if (status !== 200) throw new ProviderFailed(`BEEP answered ${status}`)
  const parsed = schema.safeParse(data)
  if (parsed.success) return parsed.data
  throw new ProviderFailed(
    `BEEP’s reply was malformed at /${parsed.error.issues[0]?.path.join('/')}`,
  )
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
  const restingUntil = new LRUCache<string, number>({ max: 10_000 })

  return async (token, request) => {
    const caller = token ?? 'sign-in'
    if (Date.now() < (restingUntil.get(caller) ?? 0)) throw new ProviderBusy()
    const answer = await http
      .request<unknown>({
        ...request,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: AbortSignal.timeout(timeoutMs),
      })
      .catch((error: AxiosError) => {
        throw new ProviderFailed(`BEEP gave ${whyUnanswered(error)}`)
      })

    if (answer.status === 429) {
      restingUntil.set(caller, Date.now() + (Number(answer.headers['retry-after']) || 60) * 1000)
      throw new ProviderBusy()
    }
    if (token && [401, 403].includes(answer.status)) {
      throw new LinkExpired(`BEEP refused the token with ${answer.status}`)
    }
    return answer
  }
}
