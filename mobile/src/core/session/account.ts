import type { Preferences } from '@broodbook/domain/accounts'
import { once } from 'es-toolkit/function/once'
import { createApi, type Api } from '@/core/api'
import { openJournal, type Journal } from '@/core/journal'
import type { PhotoFolder, Services } from '@/core/services'
import { changePreferences, syncPreferences, type SettingsStore } from '@/core/settings'
import { retrying, startSync, type Sync } from '@/core/sync'
import { liveQueriesOn, type LiveQueries } from './liveQueries'

export type SessionServices = Pick<
  Services,
  'server' | 'databases' | 'secrets' | 'storage' | 'newId' | 'photoFolder' | 'reportError'
>

export interface Login {
  id: string
  email: string
  token: string
}

/** Everything of one signed-in account. No part is shared, so nothing can cross to another. */
export interface Account {
  id: string
  email: string
  api: Api
  journal: Journal
  queries: LiveQueries
  photos: PhotoFolder
  sync: Sync
  changePreferences(changed: Partial<Preferences>): void
  close(): Promise<void>
}

export function databaseName(accountId: string): string {
  return `${accountId}.db`
}

export async function openAccount(
  services: SessionServices,
  settings: SettingsStore,
  { id, email, token }: Login,
  onUnauthorized: () => void,
): Promise<Account> {
  const closing = new AbortController()
  const { signal } = closing
  const { reportError } = services
  const api = createApi(services.server, { token, signal, onUnauthorized })
  const journal = await openJournal(await services.databases.open(databaseName(id)), services.newId)
  const photos = services.photoFolder(id)
  const records = startSync({ journal, api, photos, signal, reportError })
  const requestPreferences = retrying(() => syncPreferences(settings, id, api), signal, reportError)

  return {
    id,
    email,
    api,
    journal,
    queries: liveQueriesOn(journal, reportError),
    photos,
    sync: {
      status: records.status,
      request() {
        records.request()
        requestPreferences()
      },
    },
    changePreferences(changed) {
      changePreferences(settings, id, changed)
      requestPreferences()
    },
    close: once(() => {
      closing.abort()
      return journal.close()
    }),
  }
}
