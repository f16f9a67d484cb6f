import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useServices, type Permission } from '@/core/services'

/** Whether the phone lets the app show notifications. All who ask share one answer. */
export function usePermission(): UseQueryResult<Permission> {
  const { notifications } = useServices()
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.permission(),
  })
}
