import axios from 'axios'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { addNetworkStateListener, type NetworkState } from 'expo-network'
import type { Services } from '@/core/services'

export function serverAt(url: string | undefined): Services['server'] {
  if (!url) throw new Error('Set EXPO_PUBLIC_SERVER_URL to the server’s address, and build again.')
  // Expo's fetch cannot upload a file by its address, and XMLHttpRequest can.
  return { url, adapter: axios.getAdapter('xhr') }
}

export function onReconnect(listener: () => void): () => void {
  let last: NetworkState | undefined
  const subscription = addNetworkStateListener((state) => {
    // Android repeats the state whenever the signal's strength or speed changes.
    if (state.isConnected && !isEqual(state, last)) listener()
    last = state
  })
  return () => subscription.remove()
}
