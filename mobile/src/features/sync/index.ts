import type { ComponentType } from 'react'

export const SyncBanner: ComponentType = () => null
export const RefusalToasts: ComponentType = () => null
export const SyncRow: ComponentType = () => null
