import type { ComponentType } from 'react'
import type { HiveView } from '@/core/hives'

export const HiveReadings: ComponentType<{ hive: HiveView }> = () => null
export const HiveMonitoring: ComponentType<{ hiveId: string }> = () => null
export const DevicePolling: ComponentType = () => null
