import { defineText } from './defineText'

/** What is said while this phone shows only a part of the journal. */
export const usePartialText = defineText('partial')
