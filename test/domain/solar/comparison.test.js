import * as fc from 'fast-check'
import * as v from 'valibot'

import { updateComparison } from '../../../domain/solar/comparison.js'
import { comparisonSchema } from '../../../domain/solar/comparisonSchema.js'
import { createSolarActivity, SOLAR_SCENARIOS } from '../../fakes/fakeSolarSource.js'
import { WINDOW } from '../../fixtures/noaaFeeds.js'
import {
  createSolarSessionRecord,
  DAYS_AFTER_SESSION_UT,
  SOON_AFTER_SESSION_UT,
} from '../../fixtures/solarRecords.js'

const PROPERTY_OPTIONS = { seed: 5, numRuns: 40 }
const scenariosArbitrary = fc.array(fc.constantFrom(...SOLAR_SCENARIOS), { minLength: 1 })

const applyScenario = (cached, scenario) =>
  updateComparison({
    session: createSolarSessionRecord(),
    cached,
    activity: createSolarActivity(WINDOW, scenario),
    currentTimeMs: Date.parse(SOON_AFTER_SESSION_UT),
  })

const listContents = ({ xray, flares, radioEvents, solarIndices }) => [
  ...xray.map(({ ut }) => `flux ${ut}`),
  ...flares.map(({ beginUT }) => `flare ${beginUT}`),
  ...radioEvents.map(({ beginUT }) => `radio ${beginUT}`),
  ...Object.keys(solarIndices).filter((name) => solarIndices[name] !== null),
]

test('any sequence of responses leaves everything that one of them held, once', async () => {
  const property = fc.property(scenariosArbitrary, (scenarios) => {
    const expectedContents = new Set(
      scenarios.flatMap((scenario) => listContents(createSolarActivity(WINDOW, scenario)))
    )
    const contents = listContents(scenarios.reduce(applyScenario, null))
    expect(contents.sort()).toEqual([...expectedContents].sort())
  })
  await fc.assert(property, PROPERTY_OPTIONS)
})

test('any sequence of responses leaves a comparison that its schema reads unchanged', async () => {
  const property = fc.property(scenariosArbitrary, (scenarios) => {
    const comparison = scenarios.reduce(applyScenario, null)
    expect(v.parse(comparisonSchema, comparison)).toEqual(comparison)
  })
  await fc.assert(property, PROPERTY_OPTIONS)
})

test.each([
  ['after', DAYS_AFTER_SESSION_UT, []],
  ['before', SOON_AFTER_SESSION_UT, ['radioEvents', 'solarIndices']],
])(
  'failed feeds with a cache from %s publication (%s) leave %j missing',
  (_, fetchedAt, expectedParts) => {
    const cached = { ...applyScenario(null, 'flare'), fetchedAt }
    expect(applyScenario(cached, 'fluxOnly').missingParts).toEqual(expectedParts)
  }
)
