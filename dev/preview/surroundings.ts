import type { Locate } from '@/core/services'

export function onReconnect(listener: () => void): () => void {
  window.addEventListener('online', listener)
  return () => window.removeEventListener('online', listener)
}

export const locate: Locate = () =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      () => resolve('denied'),
    )
  })

/** A field's box shows the focus, as on a phone, so the browser's own ring would be a second one. */
export function hideFocusRings(): void {
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>')
}
