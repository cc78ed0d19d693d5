import { act, screen } from '@testing-library/react-native'

import { MUNICH_SITE } from '../../fakes/fakeLocation.js'
import { pressControl, renderApp, typeText } from '../../support/renderApp.js'

async function openSiteScreen(options) {
  const { stores, relaunchApp } = await renderApp(options)
  await pressControl(/Set your site/)
  return { stores, relaunchApp, getSite: () => stores.settingsStore.getState().settings.site }
}

test('a site typed in degrees and minutes survives a relaunch', async () => {
  const { relaunchApp } = await openSiteScreen()
  await typeText('Latitude', '33° 52,2′ S')
  await typeText('Longitude', '70 39 w')
  await pressControl('Save site')

  const { stores } = await relaunchApp()
  expect(stores.settingsStore.getState().settings.site).toEqual({
    latDeg: expect.closeTo(-33.87),
    lonDeg: expect.closeTo(-70.65),
    heightM: 0,
  })
})

test('Save with a missing longitude names the field and stores nothing', async () => {
  const { getSite } = await openSiteScreen()
  await typeText('Latitude', '48.1')
  await pressControl('Save site')
  expect(screen.getByText(/^Enter the longitude/)).toBeOnTheScreen()
  expect(getSite()).toBeNull()
})

test('a location fix fills the form', async () => {
  const { getSite } = await openSiteScreen()
  await pressControl('Use my location')
  await pressControl('Save site')
  expect(getSite()).toEqual(MUNICH_SITE)
})

test.each([
  ['permissionDenied', 'Location access is not allowed'],
  ['locationOff', 'Location is turned off'],
  ['timeout', 'Finding your location took too long'],
])('the location error %s is explained', async (errorCode, expectedTitle) => {
  await openSiteScreen({ services: { location: { getCurrentSite: async () => ({ errorCode }) } } })
  await pressControl('Use my location')
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
})

test('a late fix does not replace typed text', async () => {
  let resolveFix
  const getCurrentSite = () => new Promise((resolve) => (resolveFix = resolve))
  await openSiteScreen({ services: { location: { getCurrentSite } } })
  await pressControl('Use my location')
  await typeText('Latitude', '52.5')
  await act(async () => resolveFix({ site: MUNICH_SITE }))
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('52.5')
})

test('Remove clears the saved site', async () => {
  const { stores, getSite } = await openSiteScreen()
  await act(() => stores.settingsStore.getState().updateSettings({ site: MUNICH_SITE }))
  await pressControl('Remove site')
  await pressControl('Remove')
  expect(getSite()).toBeNull()
})
