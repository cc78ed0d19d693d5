import { useTranslation } from 'react-i18next'

import { Card } from '../../components/Card.js'
import { Row } from '../../components/Row.js'
import { ElapsedTime } from '../../components/session/ElapsedTime.js'

export function SessionInProgressCard({ session: { targetName, status }, onPress }) {
  const { t } = useTranslation('home')
  return (
    <Card tone={status === 'paused' ? 'amber' : 'accent'}>
      <Row
        title={targetName}
        subtitle={t(`inProgress.${status}`)}
        aria-label={t('returnToSession', { targetName })}
        trailing={<ElapsedTime status={status} />}
        hasChevron
        hasHaptics
        onPress={onPress}
      />
    </Card>
  )
}
