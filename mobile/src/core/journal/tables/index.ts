export * from './local'
export * from './records'
export * from './sync'
