import type { CountType } from '@broodbook/domain/mites'
import { uniq } from 'es-toolkit/array/uniq'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import type { ColonyMites } from '@/core/data'
import { useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { Button, Card, Column, Loaded, Pill, Row, Text } from '@/core/ui'
import { CourseCard } from './CourseCard'
import { Headline } from './Headline'
import { MiteChart } from './MiteChart'
import { useMites } from './useMites'
import { useText } from './useText'

const MOST_COURSES = 3

export function HiveMites({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  const query = useMites('id', hiveId)
  const mites = query.data?.get(hiveId)
  return (
    <Column>
      <Card>
        <Text kind="heading" tone="inkQuiet" role="heading">
          {t('title')}
        </Text>
        <Loaded query={query}>{() => mites && <History mites={mites} />}</Loaded>
        <Row wrap>
          <Button
            label={t('add.varroaCount')}
            look="secondary"
            onPress={() => router.navigate(routes.newVarroaCount(hiveId))}
            grow
          />
          <Button
            label={t('add.miteWash')}
            look="secondary"
            onPress={() => router.navigate(routes.newMiteWash(hiveId))}
            grow
          />
        </Row>
      </Card>
      {mites?.courses
        .slice(-MOST_COURSES)
        .reverse()
        .map((course) => (
          <CourseCard key={course.id} course={course} mites={mites} />
        ))}
    </Column>
  )
}

/** Boards and washes have a chart each, since their figures do not compare. */
function History({ mites }: { mites: ColonyMites }): ReactNode {
  const t = useText()
  const format = useFormats()
  const [chosen, choose] = useState<CountType>()
  const types = uniq(mites.levels.map(({ type }) => type))
  const latest = mites.levels.filter(({ type }) => type === chosen).at(-1) ?? mites.levels.at(-1)
  if (!latest) return <Text tone="inkSoft">{t('empty')}</Text>
  return (
    <>
      <Headline level={latest} when={format.day(latest.at)} />
      <MiteChart type={latest.type} mites={mites} />
      {types.length > 1 && (
        <Row gap="xs" role="tablist" wrap>
          {types.map((type) => (
            <Pill
              key={type}
              role="tab"
              label={t(`type.${type}`)}
              selected={type === latest.type}
              onPress={() => choose(type)}
            />
          ))}
        </Row>
      )}
    </>
  )
}
