import { dotted } from '@broodbook/domain/language'
import { and, eq } from 'drizzle-orm'
import type { ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { photoUploads, readPlaceNames, type Db } from '@/core/journal'
import { findPhotoParent, PhotoStrip } from '@/core/photos'
import { useAccount, useJournalQuery } from '@/core/session'
import { retryPhotos, stopSendingPhoto } from '@/core/sync'
import { Button, Card, Column, Row, Text, useAction } from '@/core/ui'
import { useText } from './useText'

async function readPlace(db: Db, photoKey: string): Promise<string> {
  const parent = await findPhotoParent(db, photoKey)
  return (parent && (await readPlaceNames(db, [parent.id])).get(parent.id)) ?? ''
}

async function isOverQuota(db: Db, photoKey: string): Promise<boolean> {
  const refusedSo = and(eq(photoUploads.key, photoKey), eq(photoUploads.refusal, 'over_quota'))
  return (await db.$count(photoUploads, refusedSo)) > 0
}

export function FailedPhotoCard({ photoKey }: { photoKey: string }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const { journal } = useAccount()
  const place = useJournalQuery(['photoPlace', photoKey], (db) => readPlace(db, photoKey)).data
  const noRoom = useJournalQuery(['photoOverQuota', photoKey], (db) => isOverQuota(db, photoKey))
  const retry = useAction(() => journal.write((writer) => retryPhotos(writer, [photoKey])))
  const keep = useAction(() => journal.write((writer) => stopSendingPhoto(writer, photoKey)))

  return (
    <Card>
      <Row gap="m" align="flex-start">
        <PhotoStrip photoKeys={[photoKey]} />
        <Column gap="hair" grow>
          <Text kind="strong">{dotted(t('photo.title'), place)}</Text>
          <Text kind="small" tone="danger">
            {noRoom.data ? common('failure.noRoomForPhotos') : t('photo.reason')}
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
