import { useState, type ReactNode } from 'react'
import { OptionalChoiceField, optionsOf, TextField, type Binding } from '@/core/forms'
import { useText } from './useText'

const METHODS = ['strips', 'trickled', 'vaporised', 'sprayed', 'evaporator', 'gel'] as const

/** A method is stored as its words, which the register prints and any older app can show. */
export function MethodField(method: Binding<string | null>): ReactNode {
  const t = useText()
  const [isTyping, setTyping] = useState(false)
  const known = METHODS.find((one) => t(`methods.${one}`) === method.value)
  const isOwn = !known && (isTyping || method.value !== null)
  return (
    <>
      <OptionalChoiceField
        label={t('method')}
        options={optionsOf([...METHODS, 'other'] as const, (one) => t(`methods.${one}`))}
        value={isOwn ? 'other' : (known ?? null)}
        onChange={(chosen) => {
          setTyping(chosen === 'other')
          method.onChange(chosen && chosen !== 'other' ? t(`methods.${chosen}`) : null)
        }}
      />
      {(isOwn || isTyping) && (
        <TextField
          label={t('methods.name')}
          {...method}
          onChange={(typed) => {
            setTyping(true)
            method.onChange(typed)
          }}
        />
      )}
    </>
  )
}
