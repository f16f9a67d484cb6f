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
