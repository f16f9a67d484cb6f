import type { ErrorBoundaryProps } from 'expo-router'
import { Component, useEffect, type ReactNode } from 'react'
import { shareDiagnostics } from '@/core/diagnostics'
import { useCommonText } from '@/core/i18n'
import { useServices, type ReportError } from '@/core/services'
import { useColors } from '@/core/theme'
import { Button } from './Button'
import { Column } from './layout'
import { Failed } from './states'
import { useAction } from './useAction'

/** It offers the diagnostics itself, since Settings may be out of reach. */
export function FailedScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const t = useCommonText()
  const services = useServices()
  const share = useAction(() => shareDiagnostics(services))
  return (
    <Column grow align="center" justify="center" style={{ backgroundColor: useColors().page }}>
      <Failed onRetry={onRetry} />
      <Button label={t('shareDiagnostics')} look="plain" onPress={share.run} />
    </Column>
  )
}

/** Each route exports this, so that a screen that fails takes no other with it. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportError } = useServices()
  useEffect(() => reportError('render', error), [reportError, error])
  return <FailedScreen onRetry={() => void retry()} />
}

interface Props {
  children: ReactNode
  /** Shows nothing on failure, for a line on a card or a layer with no face. */
  silent?: boolean
}

/** Lets a panel or an app-wide layer fail alone. */
export function Contained(props: Props): ReactNode {
  return <Catcher {...props} reportError={useServices().reportError} />
}

class Catcher extends Component<Props & { reportError: ReportError }, { failed: boolean }> {
  override state = { failed: false }

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true }
  }

  override componentDidCatch(error: Error): void {
    this.props.reportError('render', error)
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children
    return this.props.silent ? null : <Failed onRetry={() => this.setState({ failed: false })} />
  }
}
