import type { ComponentType } from 'react'

export const YardWorkButton: ComponentType<{ apiaryId: string }> = () => null
