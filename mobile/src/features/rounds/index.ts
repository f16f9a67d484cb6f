import type { ComponentType } from 'react'

export const StartRoundButton: ComponentType<{ apiaryId: string }> = () => null
export const ResumeRound: ComponentType = () => null
