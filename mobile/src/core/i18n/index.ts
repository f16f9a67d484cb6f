export * from './defineText'
export * from './useCommonText'
export * from './useFailureText'
export * from './useFormats'
