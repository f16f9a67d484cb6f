import type { Preferences } from '@broodbook/domain/accounts'
import { once } from 'es-toolkit/function/once'
import { createApi, type Api } from '@/core/api'
import { openJournal, type Journal } from '@/core/journal'
import type { PhotoFolder, Services } from '@/core/services'
import {
  changePreferences,
  putPreferences,
  syncPreferences,
  type SettingsStore,
} from '@/core/settings'
import { retrying, startSync, type Sync } from '@/core/sync'
import { forgetOwner, readOwners } from './journalOwners'
import { liveQueriesOn, type LiveQueries } from './liveQueries'
import type { Login } from './login'

export type SessionServices = Pick<
  Services,
  | 'server'
  | 'databases'
  | 'secrets'
  | 'storage'
  | 'newId'
  | 'region'
  | 'photoFolder'
  | 'removeTemporaryFiles'
  | 'reportError'
>

/** What the server can say about the login itself. */
interface Listeners {
  onUnauthorized(code: string): void
  onEmail(email: string): void
}

/** Everything of one signed-in account. No part is shared, so nothing can cross to another. */
export interface Account {
  id: string
  api: Api
  journal: Journal
  queries: LiveQueries
  photos: PhotoFolder
  sync: Sync
  changePreferences(changed: Partial<Preferences>): void
  /** Ends its calls and its sync. The journal stays open. */
  disconnect(): void
  close(): Promise<void>
  /** Closes it, and removes its journal from this phone with all that was made from it. */
  erase(): Promise<void>
}

export function databaseName(journalId: string): string {
  return `${journalId}.db`
}

export async function openAccount(
  services: SessionServices,
  settings: SettingsStore,
  { id, token, journalId, hold }: Login,
  { onUnauthorized, onEmail }: Listeners,
): Promise<Account> {
  const closing = new AbortController()
  const { signal } = closing
  const { reportError } = services
  const disconnect = (): void => closing.abort()
  if (hold) disconnect()

  const api = createApi(services.server, { token, signal, onUnauthorized })
  const photos = services.photoFolder(journalId)
  const journal = await openJournal(
    await services.databases.open(databaseName(journalId)),
    services.newId,
  )
  const records = startSync({ journal, api, photos, signal, reportError })
  const requestPreferences = retrying(
    async () => onEmail((await syncPreferences(settings, id, api)).email),
    signal,
    reportError,
  )

  const close = once(() => {
    disconnect()
    return journal.close()
  })

  const erase = once(async () => {
    await close()
    await services.databases.remove(databaseName(journalId))
    for (const key of await photos.keys()) await photos.remove(key)
    await services.removeTemporaryFiles()
    const owner = (await readOwners(services.storage))[journalId]
    if (owner) putPreferences(settings, owner.id, undefined)
    await forgetOwner(services.storage, journalId)
  })

  return {
    id,
    api,
    journal,
    queries: liveQueriesOn(journal, reportError),
    photos,
    sync: {
      status: records.status,
      request() {
        records.request()
        void requestPreferences()
      },
      async run() {
        await Promise.all([records.run(), requestPreferences()])
      },
    },
    changePreferences(changed) {
      changePreferences(settings, id, changed)
      void requestPreferences()
    },
    disconnect,
    close,
    erase,
  }
}
