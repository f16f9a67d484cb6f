import { defineText } from '@/core/i18n'

export const useText = defineText('packing')
