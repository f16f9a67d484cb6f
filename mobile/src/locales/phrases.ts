import type { Translation } from '@broodbook/domain/language'
import type * as en from './en'

/** English sets the keys, and the type check fails for a language that lacks one. */
export type Phrases = Translation<typeof en>
