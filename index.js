import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'

import { App } from './App.js'
import { createDeviceServices } from './services/device/createDeviceServices.js'
import { createReceiverClient } from './services/receiver/receiverClient.js'
import { createNoaaSolarSource } from './services/solar/noaaSolarSource.js'

const deviceServices = createDeviceServices()
const { getCurrentTime } = deviceServices.clock

const services = {
  ...deviceServices,
  createReceiverClient: () => createReceiverClient({ WebSocket, getCurrentTime }),
  solarSource: createNoaaSolarSource({ fetch, getCurrentTime }),
}

preventAutoHideAsync()
registerRootComponent(function Root() {
  return <App services={services} />
})
