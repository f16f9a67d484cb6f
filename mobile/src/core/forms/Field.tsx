import type { LucideIcon } from 'lucide-react-native'
import { createContext, use, type ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import { corner, size, space, useColors } from '@/core/theme'
import { Announcement, Column, Icon, Revealed, Text, Touchable } from '@/core/ui'

/** What `form.bind(name)` gives to a field. */
export interface Binding<Value, Chosen = Value> {
  value: Value
  onChange: (value: Chosen) => void
  error?: string
}

export interface Labelled {
  label: string
  /** Follows the label, as in "1 patchy, 5 solid". */
  hint?: string
  error?: string
}

/** How often Save has checked the form. Each time, the errors are scrolled into view anew. */
export const AttemptsContext = createContext(0)

export function Field({
  label,
  hint,
  error,
  children,
}: Labelled & { children: ReactNode }): ReactNode {
  const attempts = use(AttemptsContext)
  return (
    <Column gap="xs">
      <Text kind="label" tone="inkSoft">
        {hint ? `${label} · ${hint}` : label}
      </Text>
      {children}
      {error ? (
        <Revealed key={attempts} urgent>
          <Announcement text={`${label}: ${error}`} />
          <Text kind="label" tone="danger" role="alert">
            {error}
          </Text>
        </Revealed>
      ) : null}
    </Column>
  )
}

/** The box that a field's value stands in. */
export function useBoxStyle(error?: string, focused = false): ViewStyle {
  const colors = useColors()
  const restingEdge = focused ? colors.ink : colors.edge
  return {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: corner.m,
    borderWidth: error || focused ? size.edge : size.line,
    borderColor: error ? colors.danger : restingEdge,
    backgroundColor: colors.card,
  }
}

interface OpenerProps extends Pick<Labelled, 'label' | 'error'> {
  text: string
  empty: boolean
  icon: LucideIcon
  onPress(): void
}

/** A box that shows a value and opens a picker. */
export function Opener({ label, error, text, empty, icon, onPress }: OpenerProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[useBoxStyle(error), { flexGrow: 1 }]}
    >
      <Text tone={empty ? 'inkQuiet' : 'ink'} grow>
        {text}
      </Text>
      <Icon of={icon} tone="inkQuiet" />
    </Touchable>
  )
}
