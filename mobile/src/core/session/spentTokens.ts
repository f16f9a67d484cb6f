import { emptyReply } from '@broodbook/domain/api'
import { z } from 'zod'
import { createApi, ServerError } from '@/core/api'
import type { Services } from '@/core/services'
import { retrying } from '@/core/sync'

const KEY = 'spent-tokens'

/** The tokens that this phone has signed out of, until the server has heard so. */
export interface SpentTokens {
  add(token: string): Promise<void>
  /** Tells the server now, without waiting out a backoff. */
  send(): Promise<void>
}

async function endOnServer(
  server: Services['server'],
  token: string,
  signal: AbortSignal,
): Promise<void> {
  const api = createApi(server, { token, signal, onUnauthorized: () => undefined })
  await api(emptyReply, { method: 'post', url: '/auth/logout', data: {} }).catch(
    (error: unknown) => {
      const hasEnded = error instanceof ServerError && error.status === 401
      if (!hasEnded) throw error
    },
  )
}

export async function loadSpentTokens(
  { server, secrets, reportError }: Pick<Services, 'server' | 'secrets' | 'reportError'>,
  signal: AbortSignal,
): Promise<SpentTokens> {
  const stored: unknown = JSON.parse((await secrets.getItem(KEY)) ?? '[]')
  const tokens = new Set(z.array(z.string()).catch([]).parse(stored))
  const save = (): Promise<void> => secrets.setItem(KEY, JSON.stringify([...tokens]))

  async function endAll(): Promise<void> {
    for (const token of tokens) {
      await endOnServer(server, token, signal)
      tokens.delete(token)
      await save()
    }
  }
  const send = retrying(endAll, signal, reportError)

  return {
    send,
    async add(token) {
      tokens.add(token)
      await save()
      void send()
    },
  }
}
