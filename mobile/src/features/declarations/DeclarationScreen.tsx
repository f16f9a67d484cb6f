import { declarationHtml, movementsCsv, type Declaration } from '@broodbook/domain/declarations'
import { keepPreviousData } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { ShareButtons } from '@/core/documents'
import { DayField } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { useJournalQuery } from '@/core/session'
import { useToday } from '@/core/time'
import { List, Loaded, Screen, SectionTitle, Text } from '@/core/ui'
import { ColonyCounts } from './ColonyCounts'
import { MovementCard } from './MovementCard'
import { readDeclaration } from './queries'
import { useText } from './useText'

export function DeclarationScreen(): ReactNode {
  const t = useText()
  const common = useCommonText()
  const [day, setDay] = useState(useToday())
  const query = useJournalQuery<Declaration>(
    ['declaration', day],
    (db) => readDeclaration(db, day),
    {
      placeholderData: keepPreviousData,
    },
  )
  return (
    <Loaded query={query}>
      {(declaration) => (
        <Screen
          title={t('title')}
          footer={
            <ShareButtons
              title={`${t('title')} ${declaration.year}`}
              html={(options) => declarationHtml(declaration, options)}
              csv={(options) => movementsCsv(declaration, options)}
            />
          }
        >
          <List
            syncs
            header={
              <>
                <DayField label={common('date')} notFuture value={day} onChange={setDay} />
                <ColonyCounts {...declaration} />
                <SectionTitle title={t('movements', { year: declaration.year })} />
              </>
            }
            items={declaration.movements}
            keyOf={({ key }) => key}
            render={(movement) => <MovementCard movement={movement} />}
            empty={<Text tone="inkSoft">{t('noMovements')}</Text>}
          />
        </Screen>
      )}
    </Loaded>
  )
}
