import type { ComponentType } from 'react'

export const SettingsScreen: ComponentType = () => null
