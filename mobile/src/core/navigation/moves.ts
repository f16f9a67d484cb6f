import type { RecordRef } from '@broodbook/domain/records'
import { router } from 'expo-router'
import { routes } from './routes'

export function openRecord({ type, id }: RecordRef): void {
  router.navigate(routes[type](id))
}

export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace(routes.home)
}

/** Leaves a form, and the screen of its hive beneath it. */
export function leaveDeletedHive(apiaryId: string): void {
  if (router.canDismiss()) router.dismiss(2)
  else router.replace(routes.apiary(apiaryId))
}
