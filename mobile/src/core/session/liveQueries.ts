import {
  hashKey,
  MutationCache,
  QueryCache,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query'
import type { Db, Journal } from '@/core/journal'
import type { ReportError } from '@/core/services'

export interface LiveQueries {
  client: QueryClient
  /** Reads for the query with this key, which is then refreshed when a table it read changes. */
  read<T>(key: QueryKey, work: (db: Db) => Promise<T>): Promise<T>
}

export function liveQueriesOn(journal: Journal, reportError: ReportError): LiveQueries {
  const client = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => reportError('query', error) }),
    mutationCache: new MutationCache({ onError: (error) => reportError('action', error) }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
  const tablesRead = new Map<string, Set<string>>()

  journal.onChange((changed) => {
    void client.invalidateQueries({
      predicate: ({ queryHash }) => [...changed].some((one) => tablesRead.get(queryHash)?.has(one)),
    })
  })

  return {
    client,
    read(key, work) {
      const tables = tablesRead.get(hashKey(key)) ?? new Set()
      tablesRead.set(hashKey(key), tables)
      return journal.read(work, tables)
    },
  }
}
