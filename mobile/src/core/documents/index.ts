export * from './ShareButtons'
