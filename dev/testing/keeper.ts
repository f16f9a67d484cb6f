import { randomUUID } from 'node:crypto'
import type { SyncReply } from '@broodbook/domain/sync'
import { createAccount } from '@broodbook/server/accounts/accounts'
import { startSession } from '@broodbook/server/accounts/sessions'
import axios, { type AxiosInstance } from 'axios'
import type { TestServer } from './server'

/** An HTTP client that gives back any status, so that a test can check it. */
export function clientOf(server: { url: string }, token?: string): AxiosInstance {
  return axios.create({
    baseURL: server.url,
    proxy: false,
    validateStatus: () => true,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  })
}

export interface Keeper {
  id: string
  email: string
  password: string
  token: string
  http: AxiosInstance
  sync(changes?: unknown[], cursor?: string | null): Promise<SyncReply>
}

/** A new signed-in account. It is made directly, so the sign-up throttle does not count it. */
export async function newKeeper(server: Pick<TestServer, 'url' | 'services'>): Promise<Keeper> {
  const { database } = server.services
  const credentials = { email: `${randomUUID()}@example.org`, password: 'smoke and veil' }
  const user = await createAccount(database, credentials)
  if (!user) throw new Error('The address is taken')
  const token = await startSession(database, user.id)
  const http = clientOf(server, token)

  async function sync(changes: unknown[] = [], cursor: string | null = null): Promise<SyncReply> {
    const { status, data } = await http.post<SyncReply>('/sync', { cursor, changes })
    if (status !== 200) throw new Error(`Sync answered ${status}: ${JSON.stringify(data)}`)
    return data
  }
  return { id: user.id, ...credentials, token, http, sync }
}
