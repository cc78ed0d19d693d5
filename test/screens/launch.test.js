import { render, screen } from '@testing-library/react-native'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useTheme as usePaperTheme } from 'react-native-paper'

import { App } from '../../App.js'
import { createSessionRecord } from '../fixtures/journalRecords.js'
import { pressControl, renderApp } from '../support/renderApp.js'

jest.mock('expo-splash-screen')

const FAILURE_TITLE = 'Your journal could not be opened'

/** Quits an app with one session in its journal, and returns the services for the next launch. */
async function prepareLaunch(settings) {
  const { services } = await renderApp({
    settings,
    seedStores: ({ journalStore }) =>
      journalStore.getState().createSession(createSessionRecord({ targetName: 'Cygnus A' })),
  })
  await screen.unmount()
  hideSplashScreen.mockClear()
  return services
}

describe('when the journal directory cannot be listed', () => {
  let fileSystem
  let listDirectory
  let operationCount

  beforeEach(async () => {
    const services = await prepareLaunch()
    fileSystem = services.fileSystem
    operationCount = fileSystem.getOperationCount()
    listDirectory = jest.spyOn(fileSystem, 'listDirectory').mockRejectedValue(new Error('EIO'))
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    await render(<App services={services} />)
    await screen.findByText(FAILURE_TITLE)
  })

  test('the failure replaces the splash screen', () => {
    expect(hideSplashScreen).toHaveBeenCalled()
  })

  test('no file is changed', async () => {
    await pressControl('Try again')

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen()
    expect(fileSystem.getOperationCount()).toBe(operationCount)
  })

  test('Try again opens the journal once it can be listed', async () => {
    listDirectory.mockRestore()

    await pressControl('Try again')

    expect(await screen.findByText('Cygnus A')).toBeOnTheScreen()
  })
})

test("Reduce Motion turns off Paper's animations", async () => {
  const services = await prepareLaunch({ reduceMotion: true })
  let animationScale
  function PaperThemeProbe() {
    animationScale = usePaperTheme().animation.scale
    return null
  }

  await render(
    <App services={services}>
      <PaperThemeProbe />
    </App>
  )
  await screen.findByText('Feedhorn')

  expect(animationScale).toBe(0)
})
