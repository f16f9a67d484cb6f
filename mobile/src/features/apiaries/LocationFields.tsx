import { splitPair } from '@broodbook/domain/apiaries'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { useState, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { Field, TextField, useSaveQuestion, type Form } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { useServices } from '@/core/services'
import { Button, Column, Notice, Row, useAction } from '@/core/ui'
import type { ApiaryValues } from './apiaryValues'
import { useText } from './useText'

// The number pads of iOS have no minus sign.
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'

export function LocationFields({ form }: { form: Form<ApiaryValues> }): ReactNode {
  const t = useText()
  const common = useCommonText()
  const { locate, reportError } = useServices()
  const [problem, setProblem] = useState<'denied' | 'unavailable' | null>(null)

  const find = useAction(async () => {
    const place = await locate().catch((error: unknown) => {
      reportError('action', error)
      return 'unavailable' as const
    })
    if (typeof place === 'string') return setProblem(place)
    setProblem(null)
    form.setValues({ lat: place.lat.toFixed(5), lon: place.lon.toFixed(5) })
  })

  // Save does not wait for it, since a phone can search for satellites without end.
  useSaveQuestion(
    find.busy && {
      title: t('location.stillSearching'),
      confirmLabel: common('save'),
      cancelLabel: common('leave.stay'),
    },
  )

  function type(name: 'lat' | 'lon', text: string): void {
    setProblem(null)
    const wasPasted = Math.abs(text.length - form.values[name].length) > 1
    form.setValues((wasPasted && splitPair(text)) || { [name]: text })
  }

  return (
    <>
      <Field label={t('location.title')} hint={t('location.purpose')}>
        <Button
          label={t('location.use')}
          icon={LocateFixed}
          look="secondary"
          busy={find.busy}
          onPress={find.run}
        />
      </Field>
      {problem && <Notice status="attention" message={t(`location.${problem}`)} />}
      <Row align="flex-start">
        {(['lat', 'lon'] as const).map((name) => (
          <Column key={name} grow>
            <TextField
              label={t(`form.${name}`)}
              keyboardType={KEYBOARD}
              autoCorrect={false}
              {...form.bind(name)}
              onChange={(text) => type(name, text)}
            />
          </Column>
        ))}
      </Row>
    </>
  )
}
