import type { ComponentType } from 'react'

export const ScanButton: ComponentType = () => null
