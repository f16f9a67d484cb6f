export * from './contract'
export * from './deletion'
export * from './preferences'
export * from './privacyPolicy'
