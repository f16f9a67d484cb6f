import type { ComponentType } from 'react'

export const AssistantScreen: ComponentType = () => null
