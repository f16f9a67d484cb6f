export { isAmong } from '@/core/journal'
