import { HomeScreen } from './home/HomeScreen.js'
import { ReceiverScreen } from './receiver/ReceiverScreen.js'
import { SiteScreen } from './site/SiteScreen.js'
import { TargetFormScreen } from './targets/TargetFormScreen.js'
import { TargetsScreen } from './targets/TargetsScreen.js'
import { SolarComparisonScreen } from './solar/SolarComparisonScreen.js'

// The first route opens at launch. `isTab` marks the routes in the navigation bar.
export const ROUTES = [
  { name: 'Home', component: HomeScreen, isTab: true },
  { name: 'Receiver', component: ReceiverScreen },
  { name: 'Site', component: SiteScreen },
  { name: 'Targets', component: TargetsScreen, isTab: true },
  { name: 'TargetForm', component: TargetFormScreen },
  { name: 'SolarComparison', component: SolarComparisonScreen },
]
