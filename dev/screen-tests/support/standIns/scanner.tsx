import { fireEventAsync, screen } from '@testing-library/react-native'
import { View } from 'react-native'
import type { Scanner } from '@/core/services'

export interface TestScanner extends Scanner {
  allowed: boolean
  /** Holds a QR code in front of the open viewfinder. */
  show(text: string): Promise<void>
}

export function testScanner(): TestScanner {
  const scanner: TestScanner = {
    allowed: true,
    askPermission: async () => scanner.allowed,
    Viewfinder: (props) => <View testID="viewfinder" {...props} />,
    show: async (text) =>
      void (await fireEventAsync(await screen.findByTestId('viewfinder'), 'scan', text)),
  }
  return scanner
}
