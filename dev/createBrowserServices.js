import { appState, links, localNetwork, systemMotion } from '../services/device/system.js'
import { createFakeLocation } from '../test/fakes/fakeLocation.js'
import { createBrowserFileSystem, createBrowserSharing } from './browserFileSystem.js'

/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices() {
  const fileSystem = createBrowserFileSystem()
  return {
    appState,
    fileSystem,
    keepAwake: { acquireLock() {}, releaseLock() {} },
    links,
    localNetwork,
    location: createFakeLocation(),
    sharing: createBrowserSharing(fileSystem),
    systemMotion,
  }
}
