export { BringCard } from './BringCard'
