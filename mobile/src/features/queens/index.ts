import type { ComponentType } from 'react'

export const QueenAndColony: ComponentType<{ hiveId: string }> = () => null
