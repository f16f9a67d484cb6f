import type { SyncReply, SyncRequest } from '@broodbook/domain/sync'
import { AxiosError, type AxiosAdapter } from 'axios'
import type { FastifyInstance } from 'fastify'

export const FAULTS = ['reply lost', 'request lost', 'repeated', 'late', 'refused whole'] as const

export type Fault = (typeof FAULTS)[number]

/** The way from one account's phones to the real server's routes. */
export interface Network {
  send(request: SyncRequest): Promise<SyncReply>
  /** For one sync. The fault and `meanwhile` happen to its first request. */
  adapter(fault?: Fault | null, meanwhile?: () => Promise<void>): AxiosAdapter
  deliverLateRequests(): Promise<void>
}

export function networkTo(
  app: FastifyInstance,
  token: string,
  onExchange: (request: SyncRequest, reply: SyncReply) => void,
): Network {
  const late: SyncRequest[] = []

  async function send(body: SyncRequest): Promise<SyncReply> {
    const headers = { authorization: `Bearer ${token}` }
    const response = await app.inject({ method: 'POST', url: '/sync', headers, body })
    if (response.statusCode !== 200) throw new Error(`Sync answered ${response.body}`)
    const reply = response.json<SyncReply>()
    onExchange(body, reply)
    return reply
  }

  /** Null when the phone hears nothing from the server. */
  async function carry(request: SyncRequest, fault?: Fault | null): Promise<SyncReply | null> {
    if (fault === 'late') late.push(request)
    if (fault === 'repeated' || fault === 'reply lost') await send(request)
    return !fault || fault === 'repeated' ? send(request) : null
  }

  function adapter(fault?: Fault | null, meanwhile?: () => Promise<void>): AxiosAdapter {
    const troubles = [{ fault, meanwhile }]
    return async (config) => {
      const trouble = troubles.pop()
      const data = await carry(JSON.parse(config.data), trouble?.fault)
      await trouble?.meanwhile?.()
      const response = { status: 200, statusText: '', headers: {}, config, data }
      if (data) return response

      const refusal = { ...response, status: 413, data: { code: 'too_large', message: '' } }
      const heard = fault === 'refused whole' ? refusal : undefined
      throw new AxiosError(String(fault), undefined, config, undefined, heard)
    }
  }

  async function deliverLateRequests(): Promise<void> {
    for (const request of late.splice(0)) await send(request)
  }
  return { send, adapter, deliverLateRequests }
}
