import { App } from '../App.js'
import { createDevServices } from './createDevServices.js'
import { DevControls } from './DevControls.js'
import { PreviewHandle } from './PreviewHandle.js'

// Screenshots and browser tests set these options before the page loads.
const { startUT, settings, isAutomated } = globalThis.previewOptions ?? {}
const { services, fakeReceiver, getMessageCount } = createDevServices({ startUT })
const fakes = { ...services, fakeReceiver, getMessageCount }

export function DevApp() {
  return (
    <App services={services}>
      <PreviewHandle fakes={fakes} initialSettings={settings} />
      {!isAutomated && <DevControls fakes={fakes} />}
    </App>
  )
}
