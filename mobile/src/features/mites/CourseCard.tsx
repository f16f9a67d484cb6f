import { router } from 'expo-router'
import type { ReactNode } from 'react'
import type { ColonyMites, GivenTreatment } from '@/core/data'
import { EVENT_ICONS } from '@/core/events'
import { Button, Card, Column, IconTile, Row, Text } from '@/core/ui'
import { useCourseNews } from './useCourseNews'

interface Props {
  course: GivenTreatment
  mites: ColonyMites
}

export function CourseCard({ course, mites }: Props): ReactNode {
  const { title, text, tone, action } = useCourseNews(course, mites)
  return (
    <Card>
      <Row gap="m">
        <IconTile icon={EVENT_ICONS.treatment} />
        <Column gap="hair" grow>
          <Text kind="strong">{title}</Text>
          <Text tone={tone}>{text}</Text>
        </Column>
      </Row>
      {action && (
        <Button
          label={action.label}
          look="secondary"
          onPress={() => router.navigate(action.route)}
        />
      )}
    </Card>
  )
}

/** The same in small, for a hive in a list. */
export function CourseLines({ course, mites }: Props): ReactNode {
  const { title, text, tone } = useCourseNews(course, mites)
  return (
    <Column gap="hair">
      <Text kind="label" tone="inkSoft">
        {title}
      </Text>
      <Text kind="small" tone={tone}>
        {text}
      </Text>
    </Column>
  )
}
