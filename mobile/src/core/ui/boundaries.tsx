import type { ErrorBoundaryProps } from 'expo-router'
import { Component, type ReactNode } from 'react'
import { useColors } from '@/core/theme'
import { Column } from './layout'
import { Failed } from './states'

/** Each route exports this, so that a screen that fails takes no other with it. */
export function ErrorBoundary({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  return (
    <Column grow justify="center" style={{ backgroundColor: useColors().page }}>
      <Failed onRetry={() => void retry()} />
    </Column>
  )
}

interface Props {
  children: ReactNode
  /** Shows nothing on failure, for a line on a card or a layer with no face. */
  silent?: boolean
}

/** Lets a panel or an app-wide layer fail alone. */
export class Contained extends Component<Props, { failed: boolean }> {
  override state = { failed: false }

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true }
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children
    return this.props.silent ? null : <Failed onRetry={() => this.setState({ failed: false })} />
  }
}
