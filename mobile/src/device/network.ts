import axios from 'axios'
import { addNetworkStateListener } from 'expo-network'
import type { Services } from '@/core/services'

export function serverAt(url: string | undefined): Services['server'] {
  if (!url) throw new Error('Set EXPO_PUBLIC_SERVER_URL to the server’s address, and build again.')
  // Expo's fetch cannot upload a file by its address, and XMLHttpRequest can.
  return { url, adapter: axios.getAdapter('xhr') }
}

export function onReconnect(listener: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) listener()
  })
  return () => subscription.remove()
}
