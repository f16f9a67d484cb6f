import { defineText } from './defineText'

export const useCommonText = defineText('common')
