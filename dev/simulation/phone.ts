import type { AxiosAdapter } from 'axios'
import { millisecondsInDay } from 'date-fns/constants'
import { createApi, ServerError, Unreachable } from '@/core/api'
import { openJournal, type Journal } from '@/core/journal'
import type { SqlConnection } from '@/core/services'
import { syncRecords } from '@/core/sync'
import type { Copy } from './copy'
import type { Storage } from './storage'

/** The app's journal and sync on real SQLite, with a clock that can be wrong. */
export interface Phone {
  journal: Journal
  daysWrong: number
  readCopy(): Promise<Copy>
  sync(adapter: AxiosAdapter): Promise<void>
  /** Kills the app after so many SQL statements of a sync, and starts it again. */
  restartInMidSync(adapter: AxiosAdapter, statements: number): Promise<void>
}

const MOST_ROUND_TRIPS = 20

function limitRoundTrips(): () => void {
  let trips = 0
  return () => {
    if (++trips > MOST_ROUND_TRIPS) throw new Error('A sync never ends')
  }
}

export async function newPhone(storage: Storage, newId: () => string): Promise<Phone> {
  let statementsLeft = Infinity
  const connection: SqlConnection = {
    close: storage.close,
    async query(sql, params) {
      // SQLite itself rolls back what a killed app leaves open.
      if (--statementsLeft < 0 && sql !== 'rollback') throw new Error('The app was killed')
      return storage.query(sql, params)
    },
  }
  const clock = (): number => Date.now() + phone.daysWrong * millisecondsInDay

  const phone: Phone = {
    journal: await openJournal(connection, newId, clock),
    daysWrong: 0,
    readCopy: storage.readCopy,
    sync: (adapter) =>
      syncRecords(phone.journal, createApi({ url: '', adapter }), {
        clock,
        onRoundTrip: limitRoundTrips(),
      }).catch((error) => {
        const isOfNetwork = error instanceof Unreachable || error instanceof ServerError
        if (!isOfNetwork && statementsLeft >= 0) throw error
      }),
    async restartInMidSync(adapter, statements) {
      statementsLeft = statements
      await phone.sync(adapter)
      statementsLeft = Infinity
      phone.journal = await openJournal(connection, newId, clock)
    },
  }
  return phone
}
