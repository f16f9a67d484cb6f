import { useSaveQuestion } from './beforeSave'
import { useText } from './useText'

export interface Usual {
  /** Save asks before it takes a value above this. */
  usualMax?: number
}

export function useUnusualQuestion(
  { label, value, usualMax = Infinity }: Usual & { label: string; value: number | null },
  spell: (value: number) => string,
): void {
  const t = useText()
  const isUnusual = value !== null && value > usualMax
  useSaveQuestion(
    isUnusual && {
      title: t('unusual.title', { label, amount: spell(value) }),
      message: t('unusual.message'),
      confirmLabel: t('unusual.save'),
      cancelLabel: t('unusual.correct'),
    },
  )
}
