export * from './bring'
export * from './eggs'
export * from './foulbrood'
export * from './stores'
