import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Button } from '../../components/Button.js'
import { Columns } from '../../components/Columns.js'
import { FadeInView } from '../../components/FadeInView.js'
import { Screen } from '../../components/Screen.js'
import { SkyNowCard } from '../../components/sky/SkyNowCard.js'
import { formatDate, formatTime, MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'
import { useIsLandscape } from '../../hooks/useIsLandscape.js'
import { useSessionInProgress } from '../../hooks/useSessionInProgress.js'
import { HeaderArtwork } from './HeaderArtwork.js'
import { HomeTiles } from './HomeTiles.js'
import { RecentSessions } from './RecentSessions.js'
import { SessionInProgressCard } from './SessionInProgressCard.js'
import { SetupRows } from './SetupRows.js'

function HomeHeader() {
  const { t } = useTranslation('home')
  const isLandscape = useIsLandscape()
  const timeMs = useCurrentTime(MS_PER_MINUTE)
  return (
    <View className="min-h-[156px] justify-end px-1">
      <View className={`absolute -bottom-5 -left-4 -top-1 ${isLandscape ? 'right-0' : '-right-4'}`}>
        <HeaderArtwork />
      </View>
      <AppText variant="hero" role="heading">
        {t('common:appName')}
      </AppText>
      <AppText variant="small" color="secondary">
        {t('clock', { time: formatTime(timeMs), date: formatDate(timeMs) })}
      </AppText>
    </View>
  )
}

function SessionAction({ navigation }) {
  const { t } = useTranslation('home')
  const session = useSessionInProgress()
  if (session) {
    return <SessionInProgressCard session={session} onPress={() => navigation.navigate('Live')} />
  }
  return (
    <Button icon="add" label={t('newSession')} onPress={() => navigation.navigate('NewSession')} />
  )
}

export function HomeScreen({ navigation }) {
  return (
    <Screen tab="Home">
      <FadeInView>
        <Columns
          first={
            <>
              <HomeHeader />
              <HomeTiles />
              <SessionAction navigation={navigation} />
              <SkyNowCard />
            </>
          }
          second={
            <>
              <RecentSessions />
              <SetupRows />
            </>
          }
        />
      </FadeInView>
    </Screen>
  )
}
