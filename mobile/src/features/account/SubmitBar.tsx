import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button, Notice, type ButtonProps } from '@/core/ui'
import type { Submit } from './useSubmit'

interface Props extends Pick<ButtonProps, 'label' | 'look' | 'icon'> {
  submit: Submit
  /** A second button, beside the main one. */
  other?: Pick<ButtonProps, 'label' | 'onPress'>
}

export function SubmitBar({ submit, other, ...button }: Props): ReactNode {
  return (
    <>
      {submit.failure && (
        <View style={{ width: '100%' }}>
          <Notice status="danger" message={submit.failure} />
        </View>
      )}
      {other && <Button {...other} look="secondary" grow />}
      <Button {...button} busy={submit.busy} onPress={submit.run} grow />
    </>
  )
}
