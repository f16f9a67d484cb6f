import type { RecordRef, RecordType } from '@broodbook/domain/records'
import { router } from 'expo-router'

const RECORD_PATHS: Record<RecordType, (id: string) => string> = {
  apiary: (id) => `/apiary/${id}`,
  hive: (id) => `/hive/${id}`,
  queen: (id) => `/queen/${id}`,
  queenObservation: (id) => `/queen-observation/${id}`,
  inspection: (id) => `/inspection/${id}`,
  event: (id) => `/event/${id}`,
  varroaCount: (id) => `/varroa/${id}`,
  task: (id) => `/task/${id}`,
  chatMessage: () => '/assistant',
}

export function recordPath({ type, id }: RecordRef): string {
  return RECORD_PATHS[type](id)
}

export function openRecord(record: RecordRef): void {
  router.navigate(recordPath(record))
}

export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
