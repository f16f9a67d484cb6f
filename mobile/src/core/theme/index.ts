export * from './palettes'
export * from './scales'
export type * from './tones'
export * from './useColors'
