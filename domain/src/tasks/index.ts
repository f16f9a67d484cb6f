export * from './groups'
export * from './reminders'
export * from './repeats'
