import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Failed, Gone, Spinner } from './states'

interface Props<T> {
  query: Pick<UseQueryResult<T | null>, 'data' | 'isError'> & { refetch(): Promise<unknown> }
  children(data: T): ReactNode
}

/** Shows a query's data, or its loading or failed state. Null data is a record that was deleted. */
export function Loaded<T>({ query, children }: Props<T>): ReactNode {
  if (query.isError) return <Failed onRetry={() => void query.refetch()} />
  if (query.data === undefined) return <Spinner />
  return query.data === null ? <Gone /> : children(query.data)
}
