import type { ComponentType } from 'react'

export const Reminders: ComponentType = () => null
export const ClearReminders: ComponentType = () => null
