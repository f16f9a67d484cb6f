import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import PackageOpen from 'lucide-react-native/icons/package-open'
import Table from 'lucide-react-native/icons/table'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactNode } from 'react'
import { usePartialText } from '@/core/i18n'
import { useServices } from '@/core/services'
import { Button, Card, MenuRow, Notice, Page, Screen, Text, useAction, useGap } from '@/core/ui'
import { EarlierImports } from './EarlierImports'
import { openFile, type OpenedFile } from './openFile'
import { useImportFailure } from './useImportFailure'
import { useText } from './useText'

export function ChooseFile({ onOpened }: { onOpened(file: OpenedFile): void }): ReactNode {
  const t = useText()
  const partial = usePartialText()
  const gap = useGap()
  const { files, reportError } = useServices()
  const explain = useImportFailure()
  const [refusal, setRefusal] = useState<string | null>(null)

  function refuse(error: unknown): void {
    reportError('action', error)
    setRefusal(explain(error))
  }

  const choose = useAction(async () => {
    setRefusal(null)
    const file = await files.pick()
    if (file) await openFile(file).then(onOpened, refuse)
  })

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('choose')}
          icon={FolderOpen}
          disabled={gap !== null}
          busy={choose.busy}
          onPress={choose.run}
          grow
        />
      }
    >
      <Page>
        {gap && <Notice message={partial('noImport')} />}
        {refusal && <Notice status="danger" icon={TriangleAlert} message={refusal} />}
        <Text tone="inkSoft">{t('intro')}</Text>
        <Card flush>
          <MenuRow icon={Table} title={t('sheet.title')} detail={t('sheet.detail')} />
          <MenuRow icon={PackageOpen} title={t('otherApp.title')} detail={t('otherApp.detail')} />
          <MenuRow icon={ArchiveRestore} title={t('archive.title')} detail={t('archive.detail')} />
        </Card>
        <EarlierImports />
      </Page>
    </Screen>
  )
}
