export * from './TakeFields'
export * from './useHoneyWording'
export * from './useTakeOptions'
export { useText as useHoneyText } from './useText'
