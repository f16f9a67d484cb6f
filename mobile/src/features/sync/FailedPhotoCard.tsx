import { dotted } from '@broodbook/domain/language'
import type { ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { readPlaceNames, type Db } from '@/core/journal'
import { findPhotoParent, PhotoStrip } from '@/core/photos'
import { useAccount, useJournalQuery } from '@/core/session'
import { retryPhoto, stopSendingPhoto } from '@/core/sync'
import { Button, Card, Column, Row, Text, useAction } from '@/core/ui'
import { useText } from './useText'

async function readPlace(db: Db, photoKey: string): Promise<string> {
  const parent = await findPhotoParent(db, photoKey)
  return (parent && (await readPlaceNames(db, [parent.id])).get(parent.id)) ?? ''
}

export function FailedPhotoCard({ photoKey }: { photoKey: string }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const { journal } = useAccount()
  const place = useJournalQuery(['photoPlace', photoKey], (db) => readPlace(db, photoKey)).data
  const retry = useAction(() => journal.write((writer) => retryPhoto(writer, photoKey)))
  const keep = useAction(() => journal.write((writer) => stopSendingPhoto(writer, photoKey)))

  return (
    <Card>
      <Row gap="m" align="flex-start">
        <PhotoStrip photoKeys={[photoKey]} />
        <Column gap="hair" grow>
          <Text kind="strong">{dotted(t('photo.title'), place)}</Text>
          <Text kind="small" tone="danger">
            {t('photo.reason')}
          </Text>
        </Column>
      </Row>
      <Row gap="xs" wrap>
        <Button label={common('retry')} look="secondary" onPress={retry.run} grow />
        <Button label={t('photo.keep')} look="plain" onPress={keep.run} grow />
      </Row>
    </Card>
  )
}
