import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { corner, MITE_RING, size, space, useColors } from '@/core/theme'
import { Icon, Touchable } from '@/core/ui'

interface Props {
  uri?: string
  label: string
  /** A spot that is only offered stays clear to see, since it has yet to be judged. */
  state: 'counted' | 'rejected' | 'offered'
  onPress(): void
}

export function MiteCrop({ uri, label, state, onPress }: Props): ReactNode {
  const colors = useColors()
  const rejected = state === 'rejected'
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={state === 'counted'}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: rejected ? colors.dangerTint : colors.raised }]}
    >
      {uri ? (
        <Image source={{ uri }} style={[StyleSheet.absoluteFill, rejected && styles.faded]} />
      ) : null}
      {rejected ? <Icon of={X} tone="danger" size="iconLarge" /> : <View style={styles.ring} />}
      {state === 'counted' && (
        <View style={[styles.tick, { backgroundColor: colors.action }]}>
          <Icon of={Check} tone="onAction" size="iconSmall" />
        </View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.m,
  },
  // A crop may also show a neighbour, which has a crop of its own.
  ring: {
    width: '56%',
    aspectRatio: 1,
    borderRadius: corner.pill,
    borderWidth: size.line,
    borderColor: MITE_RING,
  },
  faded: { opacity: 0.2 },
  tick: {
    position: 'absolute',
    top: space.xxs,
    right: space.xxs,
    padding: space.hair,
    borderRadius: corner.pill,
  },
})
