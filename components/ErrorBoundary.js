import { Component } from 'react'

import { FailureScreen } from './FailureScreen.js'

/** Keeps the app, and with it a recording in progress, alive when a screen fails to render. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false }

  static getDerivedStateFromError() {
    return { hasFailed: true }
  }

  render() {
    if (!this.state.hasFailed) return this.props.children
    return (
      <FailureScreen
        keyPrefix="renderFailure"
        onAction={() => this.setState({ hasFailed: false })}
      />
    )
  }
}
