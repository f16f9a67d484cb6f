export { HiveCard } from './HiveCard'
export { StrengthChart } from './StrengthChart'
