import { defineText } from '@/core/i18n'

export const PEDIGREE_TEXTS = ['breeder', 'breedingLine', 'motherName'] as const

export const usePedigreeText = defineText('pedigree')
