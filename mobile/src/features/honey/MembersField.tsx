import { haulsOf, type Traced } from '@broodbook/domain/honey'
import { dotted } from '@broodbook/domain/language'
import { groupBy } from 'es-toolkit/array/groupBy'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { useState, type ReactNode } from 'react'
import { useNameList } from '@/core/events'
import { Field, Opener, type Binding } from '@/core/forms'
import { useHoneyText, useHoneyWording } from '@/core/honey'
import { useFormats } from '@/core/i18n'
import { Notice, Text } from '@/core/ui'
import { countHives } from './countHives'
import { MemberList } from './MemberList'

const MAX_NAMES = 3
const MAX_LINES = 6

interface Props extends Binding<string[]> {
  offered: Traced[]
  members: Traced[]
}

export function MembersField({ members, ...choice }: Props): ReactNode {
  const t = useHoneyText()
  const format = useFormats()
  const { say } = useHoneyWording()
  const namesOf = useNameList(MAX_NAMES)
  const [open, setOpen] = useState(false)
  const field = { label: t('lot.members'), error: choice.error }
  const count = countHives(members)
  const text = count > 0 ? say('hives', { count }) : t('lot.noneChosen')
  const days = Object.entries(groupBy(haulsOf(members), ({ day }) => day)).map(([day, hauls]) =>
    dotted(namesOf(hauls.map(({ place }) => place)), format.day(day)),
  )

  return (
    <Field {...field}>
      <Opener
        {...field}
        text={text}
        empty={count === 0}
        icon={ListChecks}
        onPress={() => setOpen(true)}
      />
      {count > 0 && (
        <Text kind="small" tone="inkSoft" numberOfLines={MAX_LINES}>
          {days.join('\n')}
        </Text>
      )}
      {choice.offered.length === 0 && <Notice message={t('lot.noneLoose')} />}
      {open && <MemberList {...choice} title={text} onClose={() => setOpen(false)} />}
    </Field>
  )
}
