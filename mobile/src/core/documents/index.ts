export * from './rows'
export * from './ShareButtons'
