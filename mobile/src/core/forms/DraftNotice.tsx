import History from 'lucide-react-native/icons/history'
import type { ReactNode } from 'react'
import { useCommonText, useFormats } from '@/core/i18n'
import { Button, Notice, useAction } from '@/core/ui'
import type { Draft } from './useDraft'
import { useConfirmDiscard } from './useLeaveGuard'
import { useText } from './useText'

function useStartAfresh(draft: Draft): { label: string; onPress(): void } {
  const t = useText()
  const confirmDiscard = useConfirmDiscard()
  const { run } = useAction(async () => {
    if (await confirmDiscard()) draft.startAfresh()
  })
  return { label: t('draft.startAfresh'), onPress: run }
}

/** Says that a form did not open blank, and names the day that its entries are from. */
export function DraftNotice({ draft }: { draft: Draft }): ReactNode {
  const t = useText()
  const format = useFormats()
  const startAfresh = useStartAfresh(draft)
  const day = draft.earlierDay
  const named = (one: string): { date: string; ago: string } => ({
    date: format.date(one),
    ago: format.daysAgo(one),
  })
  const dated = day && t('draft.from', named(day))

  if (draft.state === 'restored')
    return <Notice message={dated ?? t('draft.restored')} action={startAfresh} />
  if (draft.state !== 'old') return null
  return (
    <Notice
      icon={History}
      status="attention"
      message={dated ?? t('draft.left', named(draft.draftedOn))}
      action={{ label: t('draft.carryOn'), onPress: draft.carryOn }}
    />
  )
}

interface OldDraftProps {
  draft: Draft
  save: { busy: boolean; disabled?: boolean; onPress(): void }
}

/** They stand in for Save, so that no old entry is saved as today's work. */
export function OldDraftButtons({ draft, save }: OldDraftProps): ReactNode {
  const t = useText()
  const common = useCommonText()
  const format = useFormats()
  const day = draft.earlierDay
  return (
    <>
      <Button {...useStartAfresh(draft)} look="secondary" grow />
      <Button
        label={day ? t('draft.saveFor', { date: format.dayAndMonth(day) }) : common('save')}
        {...save}
        grow
      />
    </>
  )
}
