import { BandsScreen } from './bands/BandsScreen.js'
import { HomeScreen } from './home/HomeScreen.js'
import { JournalScreen } from './journal/JournalScreen.js'
import { LiveScreen } from './live/LiveScreen.js'
import { NewSessionScreen } from './newSession/NewSessionScreen.js'
import { ReceiverScreen } from './receiver/ReceiverScreen.js'
import { SettingsScreen } from './settings/SettingsScreen.js'
import { EditSessionScreen } from './sessionDetail/EditSessionScreen.js'
import { SessionDetailScreen } from './sessionDetail/SessionDetailScreen.js'
import { SiteScreen } from './site/SiteScreen.js'
import { TargetFormScreen } from './targets/TargetFormScreen.js'
import { TargetsScreen } from './targets/TargetsScreen.js'
import { SolarComparisonScreen } from './solar/SolarComparisonScreen.js'

// The first route opens at launch. `isTab` marks the routes in the navigation bar.
export const ROUTES = [
  { name: 'Home', component: HomeScreen, isTab: true },
  { name: 'Journal', component: JournalScreen, isTab: true },
  { name: 'Settings', component: SettingsScreen, isTab: true },
  { name: 'NewSession', component: NewSessionScreen },
  { name: 'Live', component: LiveScreen },
  { name: 'SessionDetail', component: SessionDetailScreen },
  { name: 'EditSession', component: EditSessionScreen },
  { name: 'Bands', component: BandsScreen },
  { name: 'Receiver', component: ReceiverScreen },
  { name: 'Site', component: SiteScreen },
  { name: 'Targets', component: TargetsScreen, isTab: true },
  { name: 'TargetForm', component: TargetFormScreen },
  { name: 'SolarComparison', component: SolarComparisonScreen },
]
