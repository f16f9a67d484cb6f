import { router } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useState, type ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { Button, Notice, Page, Prompt, Screen } from '@/core/ui'
import { ArchivePreview } from './ArchivePreview'
import { ChooseFile } from './ChooseFile'
import type { Added } from './copyPhotos'
import { EarlierImports } from './EarlierImports'
import type { DrawRecord } from './FirstRecords'
import type { OpenedFile } from './openFile'
import { SourcePreview } from './SourcePreview'
import { useText } from './useText'

export function ImportScreen({ drawRecord }: { drawRecord: DrawRecord }): ReactNode {
  const t = useText()
  const [step, setStep] = useState<OpenedFile | Added | null>(null)
  const startOver = (): void => setStep(null)

  if (!step) return <ChooseFile onOpened={setStep} />
  const ways = { onDone: setStep, onCancel: startOver }
  if ('source' in step) return <SourcePreview {...step} {...ways} drawRecord={drawRecord} />
  if ('archive' in step) return <ArchivePreview {...step} {...ways} />

  // A long undo can end after the keeper has opened another file, which must stay open.
  const leaveResult = (): void => setStep((latest) => (latest === step ? null : latest))
  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('another')} look="secondary" onPress={startOver} grow />}
    >
      <Page>
        {step.damagedPhotos > 0 && (
          <Notice
            status="attention"
            icon={ImageOff}
            message={t('damagedPhotos', { count: step.damagedPhotos })}
          />
        )}
        <Prompt
          icon={CircleCheck}
          title={t('done.title', { count: step.added })}
          message={t('done.message')}
          action={{ label: t('done.action'), onPress: () => router.dismissTo(routes.home) }}
        />
        <EarlierImports onUndone={leaveResult} />
      </Page>
    </Screen>
  )
}
