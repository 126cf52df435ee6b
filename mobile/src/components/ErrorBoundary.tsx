import { Component, type ReactNode } from 'react'

import FatalErrorNotice from '@/components/FatalErrorNotice'
import type { CrashReporter } from '@/platform/types'

interface ErrorBoundaryProps {
  crashReporter: CrashReporter
  children: ReactNode
}

class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false }

  static getDerivedStateFromError() {
    return { hasCrashed: true }
  }

  componentDidCatch(error: unknown) {
    this.props.crashReporter.reportError(error, { operation: 'render' })
  }

  render() {
    return this.state.hasCrashed ? (
      <FatalErrorNotice cause="render" onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    )
  }
}

export default ErrorBoundary
