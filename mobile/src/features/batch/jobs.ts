export const JOBS = ['treatment', 'feeding', 'harvest', 'move', 'flag', 'task'] as const

export type Job = (typeof JOBS)[number]
