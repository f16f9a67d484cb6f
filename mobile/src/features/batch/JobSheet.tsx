import { router, type Href } from 'expo-router'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import QrCode from 'lucide-react-native/icons/qr-code'
import Snowflake from 'lucide-react-native/icons/snowflake'
import Weight from 'lucide-react-native/icons/weight'
import type { ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { Card, MenuRow, Sheet } from '@/core/ui'
import { JOB_DETAILS, JOBS, type Chosen } from './jobs'
import { useText } from './useText'

export function JobSheet({ chosen, onClose }: { chosen: Chosen; onClose(): void }): ReactNode {
  const t = useText()
  const { apiaryId, hiveIds } = chosen
  const jobs = JOBS.filter((job) => hiveIds || job !== 'ending')

  function go(route: Href): void {
    onClose()
    router.navigate(route)
  }

  return (
    <Sheet
      title={hiveIds ? t('forHives', { count: hiveIds.length }) : t('title')}
      onClose={onClose}
    >
      <Card flush>
        {jobs.map((job) => (
          <MenuRow
            key={job}
            icon={JOB_DETAILS[job].icon}
            title={t(`job.${job}`)}
            onPress={() => go(routes.batch(job, chosen))}
          />
        ))}
        {apiaryId && !hiveIds ? (
          <>
            <MenuRow
              icon={FlaskConical}
              title={t('washes')}
              onPress={() => go(routes.yardWash(apiaryId))}
            />
            <MenuRow
              icon={Weight}
              title={t('weigh')}
              onPress={() => go(routes.weighYard(apiaryId))}
            />
            <MenuRow
              icon={Snowflake}
              title={t('winterStores')}
              onPress={() => go(routes.yardStores(apiaryId))}
            />
            <MenuRow
              icon={QrCode}
              title={t('labels')}
              onPress={() => go(routes.labels(apiaryId))}
            />
          </>
        ) : null}
      </Card>
    </Sheet>
  )
}
