export * from './markColor'
export * from './succession'
