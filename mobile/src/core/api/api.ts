import axios, { type AxiosRequestConfig } from 'axios'
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject'
import type { z } from 'zod'
import type { Services } from '@/core/services'
import { Mismatch, ServerError, toFailure, Unreachable } from './failures'

const TIMEOUT_MS = 30_000

/** Calls the server and checks its reply. Throws `Unreachable`, `ServerError` or `Mismatch`. */
export type Api = <T>(reply: z.ZodType<T>, request: AxiosRequestConfig) => Promise<T>

export interface SignedIn {
  token: string
  /** Ends the calls under way. */
  signal: AbortSignal
  onUnauthorized(code: string): void
}

export function createApi(server: Services['server'], signedIn?: SignedIn): Api {
  const client = axios.create({
    baseURL: server.url,
    adapter: server.adapter,
    timeout: TIMEOUT_MS,
    signal: signedIn?.signal,
    headers: signedIn && { Authorization: `Bearer ${signedIn.token}` },
  })

  return async (reply, request) => {
    const response = await client.request(request).catch((error: unknown) => {
      const failure = toFailure(error)
      if (failure instanceof ServerError && failure.status === 401)
        signedIn?.onUnauthorized(failure.code)
      throw failure
    })
    const parsed = reply.safeParse(response.data)
    if (parsed.success) return parsed.data
    // Our server answers in JSON. A Wi-Fi login page does not.
    throw isPlainObject(response.data)
      ? new Mismatch('The reply does not fit the contract', { cause: parsed.error })
      : new Unreachable('The reply is not from a Broodbook server')
  }
}
