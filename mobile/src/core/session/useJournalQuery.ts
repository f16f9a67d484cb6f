import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useId } from 'react'
import type { Db } from '@/core/journal'
import { useAccount } from './contexts'

type Options<T, Selected> = Pick<UseQueryOptions<T, Error, Selected>, 'select' | 'placeholderData'>

/**
 * Reads the journal, and again whenever a table that it read changes. A screen that is out of
 * sight waits until it is back. The key must hold every value that `read` depends on.
 */
export function useJournalQuery<T, Selected = T>(
  queryKey: QueryKey,
  read: (db: Db) => Promise<T>,
  options?: Options<T, Selected>,
): UseQueryResult<Selected> {
  const { queries } = useAccount()
  const enabled = useIsFocused()
  return useQuery({ queryKey, queryFn: () => queries.read(queryKey, read), enabled, ...options })
}

/** Reads once, for a form: no sync may change or close it under the keeper's fingers. */
export function useJournalSnapshot<T>(
  key: QueryKey,
  read: (db: Db) => Promise<T>,
): UseQueryResult<T> {
  const { journal } = useAccount()
  return useQuery({ queryKey: [useId(), ...key], queryFn: () => journal.read(read) })
}
