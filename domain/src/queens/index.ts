export * from './markColor'
export * from './profile'
export * from './succession'
