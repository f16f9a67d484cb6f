import type { ComponentType } from 'react'

export const MiteHistory: ComponentType<{ hiveId: string }> = () => null
