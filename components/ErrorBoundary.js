import { Component } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from './Button.js'
import { EmptyState } from './EmptyState.js'

function RenderFailure({ onReset }) {
  const { t } = useTranslation()
  return (
    <View className="w-full max-w-[420px] flex-1 justify-center self-center p-4">
      <EmptyState
        icon="alert-circle-outline"
        iconColor="amber"
        title={t('renderFailure.title')}
        message={t('renderFailure.message')}
      >
        <Button label={t('renderFailure.action')} onPress={onReset} />
      </EmptyState>
    </View>
  )
}

/** Keeps the app, and with it a recording in progress, alive when a screen fails to render. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false }

  static getDerivedStateFromError() {
    return { hasFailed: true }
  }

  render() {
    if (!this.state.hasFailed) return this.props.children
    return <RenderFailure onReset={() => this.setState({ hasFailed: false })} />
  }
}
