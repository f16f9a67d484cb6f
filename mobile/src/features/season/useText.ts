import { defineText } from '@/core/i18n'

export const useText = defineText('season')

export const useYieldText = defineText('yields')
