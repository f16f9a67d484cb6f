export * from './defineText'
export * from './locales'
export * from './useFailureText'
export * from './useFormats'
