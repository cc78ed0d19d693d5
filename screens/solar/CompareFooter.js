import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText.js'
import { Button } from '../../components/Button.js'
import { useSolarStore } from '../../hooks/useStores.js'
import { useRetentionText } from './useRetentionText.js'

function RetentionLine({ session }) {
  const loadComparison = useSolarStore((state) => state.loadComparison)
  const isUncompared = useSolarStore((state) => state.entries[session.id]?.comparison === null)
  const retentionText = useRetentionText(session)

  useEffect(() => {
    loadComparison(session.id)
  }, [loadComparison, session.id])

  if (!isUncompared || !retentionText) return null
  return (
    <AppText variant="caption" color="secondary" className="text-center">
      {retentionText}
    </AppText>
  )
}

/** Session Detail's way to the comparison. It renders nothing until the session is completed. */
export function CompareFooter({ session }) {
  const { t } = useTranslation('solar')
  const navigation = useNavigation()
  if (session.status !== 'completed') return null
  return (
    <>
      {session.presetKind === 'solar' && <RetentionLine session={session} />}
      <Button
        variant="secondary"
        icon="sunny"
        iconColor="amber"
        label={t('compare.action')}
        onPress={() => navigation.navigate('SolarComparison', { sessionId: session.id })}
      />
    </>
  )
}
