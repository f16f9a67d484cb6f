import { router } from 'expo-router'
import { routes } from '@/core/navigation'

export function openSync(): void {
  router.navigate(routes.sync)
}
