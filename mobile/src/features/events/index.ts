import type { ComponentType } from 'react'

export const AddEventButton: ComponentType<{ hiveId: string }> = () => null
export const TreatmentNotice: ComponentType<{ hiveId: string }> = () => null
