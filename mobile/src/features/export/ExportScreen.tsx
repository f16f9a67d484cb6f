import { dotted } from '@broodbook/domain/language'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import ImageIcon from 'lucide-react-native/icons/image'
import ImageOff from 'lucide-react-native/icons/image-off'
import Share from 'lucide-react-native/icons/share'
import Table from 'lucide-react-native/icons/table'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactNode } from 'react'
import { usePartialText, useTerms } from '@/core/i18n'
import { RecordCard } from '@/core/records'
import { useServices } from '@/core/services'
import { useAccount, usePreferences } from '@/core/session'
import { useToday } from '@/core/time'
import {
  Button,
  Card,
  List,
  MenuRow,
  Notice,
  Progress,
  Screen,
  Text,
  ToggleRow,
  useAction,
  useCaveat,
  useGap,
  useProgress,
} from '@/core/ui'
import { exportJournal, type Exported } from './exportJournal'
import { usePhotoFetch } from './usePhotoFetch'
import { useText } from './useText'

type Outcome = Exported & { caveat: string }

export function ExportScreen(): ReactNode {
  const t = useText()
  const term = useTerms()
  const partial = usePartialText()
  const gap = useGap()
  const readCaveat = useCaveat()
  const account = useAccount()
  const preferences = usePreferences()
  const { files } = useServices()
  const today = useToday()
  const [withPhotos, setWithPhotos] = useState(true)
  const [exported, setExported] = useState<Outcome | null>(null)
  const [fraction, onProgress] = useProgress()
  const [fetching, fetchPhotos] = usePhotoFetch()

  const exporting = useAction(async () => {
    setExported(null)
    await onProgress(0)
    if (withPhotos) await fetchPhotos()
    const { sentence, fileSuffix } = await readCaveat()
    const file = files.create(`broodbook-${today}${fileSuffix}.zip`, 'application/zip')
    const options = { ...preferences, withPhotos, caveat: sentence, onProgress }
    const contents = await exportJournal(account, file, options)
    setExported({ ...contents, caveat: sentence })
    await file.share()
  })

  return (
    <Screen
      title={t('title')}
      footer={
        exporting.busy ? (
          <>
            <Progress
              label={t(fetching ? 'fetching' : 'packing')}
              fraction={fetching?.fraction ?? fraction}
            />
            {fetching && <Button label={t('skip')} look="secondary" onPress={fetching.skip} />}
          </>
        ) : (
          <Button
            label={gap ? partial('exportPart') : t('export')}
            icon={Share}
            onPress={exporting.run}
            grow
          />
        )
      }
    >
      <List
        header={
          <>
            <Text tone="inkSoft">{gap ? partial('exportIntro') : t('intro')}</Text>
            <Card flush>
              <MenuRow icon={Table} title={t('sheets.title')} detail={t('sheets.detail')} />
              <MenuRow
                icon={ArchiveRestore}
                title={t('backup.title')}
                detail={t('backup.detail')}
              />
              <ToggleRow
                icon={ImageIcon}
                title={t('withPhotos.title')}
                detail={t('withPhotos.detail')}
                value={withPhotos}
                onChange={setWithPhotos}
              />
            </Card>
            {exported && <Result {...exported} />}
          </>
        }
        items={exported?.missing ?? []}
        keyOf={({ id }) => id}
        render={(record) => (
          <RecordCard
            record={record}
            icon={ImageOff}
            title={dotted(record.place, term(`record.${record.type}`))}
            when={record.when}
            summary={t('leftOut', { count: record.count })}
          />
        )}
      />
    </Screen>
  )
}

function Result({ records, photos, missing, caveat }: Outcome): ReactNode {
  const t = useText()
  const counts = {
    records: t('records', { count: records }),
    photos: t('photos', { count: photos }),
  }
  return (
    <>
      {caveat ? (
        <Notice
          status="attention"
          icon={TriangleAlert}
          message={`${t('done', counts)} ${caveat}`}
        />
      ) : (
        <Notice status="good" icon={CircleCheck} message={t('done', counts)} />
      )}
      {missing.length > 0 && <Notice status="attention" icon={ImageOff} message={t('missing')} />}
    </>
  )
}
