import { createFileSystem } from './fileSystem.js'
import { createLocation } from './location.js'
import { createSharing } from './sharing.js'
import { appState, clock, keepAwake, links, localNetwork, systemMotion } from './system.js'

/** The services that the phone itself provides. */
export function createDeviceServices() {
  const fileSystem = createFileSystem()
  return {
    appState,
    clock,
    fileSystem,
    keepAwake,
    links,
    localNetwork,
    location: createLocation(),
    sharing: createSharing(fileSystem),
    systemMotion,
  }
}
