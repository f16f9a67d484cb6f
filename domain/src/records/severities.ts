export const SEVERITIES = ['low', 'moderate', 'high'] as const

export type Severity = (typeof SEVERITIES)[number]
