import type { ComponentType } from 'react'

export interface Scanner {
  askPermission(): Promise<boolean>
  /** Fills its parent with the camera's picture, and reports each QR code that it sees. */
  Viewfinder: ComponentType<{ onScan(text: string): void }>
}
