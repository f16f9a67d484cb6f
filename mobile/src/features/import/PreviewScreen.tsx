import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { useServices } from '@/core/services'
import {
  Button,
  IconButton,
  Progress,
  Screen,
  showToast,
  useAction,
  useGap,
  useProgress,
} from '@/core/ui'
import type { ReportProgress } from './addRecords'
import type { Added } from './copyPhotos'
import { useImportFailure } from './useImportFailure'
import { useText } from './useText'

export interface PreviewProps {
  name: string
  onDone(added: Added): void
  onCancel(): void
}

interface Props extends PreviewProps {
  label: string
  ready: boolean
  add(onProgress: ReportProgress): Promise<Added>
  children: ReactNode
}

/** The frame around what a file would add, with the button that adds it. */
export function PreviewScreen(props: Props): ReactNode {
  const { name, label, ready, add, onDone, onCancel, children } = props
  const t = useText()
  const common = useCommonText()
  const explain = useImportFailure()
  const isWhole = useGap() === null
  const { haptic, reportError } = useServices()
  const [fraction, onProgress] = useProgress()

  const adding = useAction(async () => {
    await onProgress(0)
    try {
      onDone(await add(onProgress))
      haptic()
    } catch (error) {
      reportError('action', error)
      showToast({ text: `${t('nothingAdded')} ${explain(error)}`, failure: true })
    }
  })

  return (
    <Screen
      title={t('title')}
      subtitle={name}
      actions={
        <IconButton icon={X} label={common('cancel')} disabled={adding.busy} onPress={onCancel} />
      }
      footer={
        adding.busy ? (
          <Progress label={t('adding')} fraction={fraction} />
        ) : (
          <Button label={label} disabled={!ready || !isWhole} onPress={adding.run} grow />
        )
      }
    >
      {children}
    </Screen>
  )
}
