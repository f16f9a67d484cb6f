import type { Scanner } from '@/core/services'

/** A box to type a code's text into, in place of the camera. */
export const scanner: Scanner = {
  askPermission: async () => true,
  Viewfinder: ({ onScan }) => (
    <input
      aria-label="Text of a QR code"
      placeholder="Type a QR code’s text, then Enter"
      onKeyDown={(event) => event.key === 'Enter' && onScan(event.currentTarget.value)}
      style={{ flex: 1, border: 0, background: '#444', color: 'white', textAlign: 'center' }}
    />
  ),
}
