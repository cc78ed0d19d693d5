import { createSiteStore } from '../../stores/siteStore.js'
import { MUNICH_SITE } from '../fakes/fakeLocation.js'

const createStoreWith = (getCurrentSite) =>
  createSiteStore({ services: { location: { getCurrentSite } } })

test('locateSite resolves to the site of a fix', async () => {
  const store = createStoreWith(async () => ({ site: MUNICH_SITE }))
  expect(await store.getState().locateSite()).toEqual(MUNICH_SITE)
  expect(store.getState()).toMatchObject({ isLocating: false, errorCode: null })
})

test('a rejected fix sets the errorCode "unavailable"', async () => {
  const store = createStoreWith(() => Promise.reject(new Error('Current location is unknown')))
  expect(await store.getState().locateSite()).toBeNull()
  expect(store.getState()).toMatchObject({ isLocating: false, errorCode: 'unavailable' })
})

test('a cancelled fix resolves to null', async () => {
  const store = createStoreWith(async () => ({ site: MUNICH_SITE }))
  const pendingSite = store.getState().locateSite()
  store.getState().cancelLocating()
  expect(await pendingSite).toBeNull()
})
