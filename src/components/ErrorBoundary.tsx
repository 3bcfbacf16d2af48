import { Component, type ReactNode } from 'react'
import ErrorState from './ErrorState'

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
    return frame(
      <ErrorState
        title="Belfry could not show this"
        message="The other screens still work, and your server is not affected."
        onRetry={() => this.setState({ failed: false })}
      />,
    )
  }
}
