import { Component, use, type ReactNode } from 'react'
import { ServerScope } from '@/queries/server'
import { forgetIdleReads } from '@/queries/serverQuery'
import ErrorState from './ErrorState'

function Notice({ onRetry }: { onRetry(): void }) {
  const serverId = use(ServerScope)
  const retry = () => {
    // If cached data is the cause, the screen would fail on it again before it could ask for any other.
    if (serverId) forgetIdleReads(serverId)
    onRetry()
  }
  return (
    <ErrorState
      title="Belfry could not show this"
      message="The other screens still work, and your server is not affected."
      onRetry={retry}
    />
  )
}

interface Props {
  children: ReactNode
  /** Puts the notice in a frame, such as a page with a way back. */
  frame?(notice: ReactNode): ReactNode
}

/** Keeps a fault in one screen or sheet from taking the others down. */
export default class ErrorBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false }

  static getDerivedStateFromError() {
    return { failed: true }
  }

  render() {
    const { children, frame = (notice) => notice } = this.props
    if (!this.state.failed) return children
    return frame(<Notice onRetry={() => this.setState({ failed: false })} />)
  }
}
