/** @jest-environment ./test/support/timeZoneEnvironment.js */

import { IDLE_TIMEOUT_MS, MAX_BODY_BYTES } from '../../../services/solar/downloadText.js'
import {
  createFluxRows,
  failRequest,
  FEED_NAMES,
  stallRequest,
  WINDOW,
} from '../../fixtures/noaaFeeds.js'
import { describeInTimeZones } from '../../support/describeInTimeZones.js'
import { fetchCannedActivity, startCannedFetch } from './fetchCannedActivity.js'

const FLUX_TEXT = JSON.stringify(createFluxRows('2026-04-23T17:00:00Z', [1e-6, 2e-6]))
const HTML_PAGE = '<!DOCTYPE html>\n<html><body>Moved</body></html>'
const PAST_FLUX_RETENTION = { currentUT: '2026-05-05T00:00:00Z' }

const selectRequests = (requests, name) => requests.filter(({ feedName }) => feedName === name)

/** A response that delivers one of `chunks` every `intervalMs`. */
function createSlowResponse(chunks, intervalMs) {
  const remainingChunks = [...chunks]
  return new Response(
    new ReadableStream({
      async pull(controller) {
        await new Promise((resolve) => setTimeout(resolve, intervalMs))
        controller.enqueue(new TextEncoder().encode(remainingChunks.shift()))
        if (remainingChunks.length === 0) controller.close()
      },
    })
  )
}

afterEach(() => jest.useRealTimers())

describeInTimeZones(() => {
  test('fetchSolarActivity resolves to the flux, flares, radio events and indices', async () => {
    expect(await fetchCannedActivity({ flux: FLUX_TEXT })).toEqual({
      xray: [
        { ut: '2026-04-23T17:00:00.000Z', flux: 1e-6 },
        { ut: '2026-04-23T17:01:00.000Z', flux: 2e-6 },
      ],
      flares: [
        {
          beginUT: '2026-04-23T17:00:00.000Z',
          peakUT: '2026-04-23T17:08:00.000Z',
          endUT: '2026-04-23T17:14:00.000Z',
          class: 'M4.9',
        },
      ],
      radioEvents: [
        {
          kind: 'burst',
          beginUT: '2026-04-23T17:02:30.000Z',
          peakUT: '2026-04-23T17:05:00.000Z',
          endUT: '2026-04-23T17:08:00.000Z',
          minMHz: 245,
          maxMHz: 245,
          peakSfu: 4500,
          sweepType: null,
        },
      ],
      solarIndices: { f107Sfu: 128, sunspotNumber: 71, kp: 2.33 },
      missingParts: [],
    })
  })

  test.each([
    ['2026-04-23T21:30:00Z', '6-hour'],
    ['2026-04-23T21:41:00Z', '1-day'],
    ['2026-04-24T15:41:00Z', '3-day'],
    ['2026-04-26T15:41:00Z', '7-day'],
    ['2026-04-30T18:00:00Z', '7-day'],
  ])('at %s the only flux file requested is %s', async (currentUT, expectedName) => {
    const { promise, requests } = startCannedFetch({}, { currentUT })
    await promise
    expect(selectRequests(requests, 'flux').map(({ url }) => url)).toEqual([
      `https://services.swpc.noaa.gov/json/goes/primary/xrays-${expectedName}.json`,
    ])
  })

  test('after 7 days only the 30-day feeds are requested', async () => {
    const { promise, requests } = startCannedFetch({}, PAST_FLUX_RETENTION)
    expect(await promise).toMatchObject({ xray: [], radioEvents: [{ minMHz: 245 }] })
    const feedNames = requests.map(({ feedName }) => feedName)
    expect(feedNames).toEqual(['editedEvents', 'dailyIndices', 'dailyKp'])
  })

  test('after 30 days nothing is requested', async () => {
    const { promise, requests } = startCannedFetch({}, { currentUT: '2026-05-24T00:00:00Z' })
    expect(await promise).toMatchObject({ xray: [], flares: [], radioEvents: [] })
    expect(requests).toEqual([])
  })

  describe.each([
    ['truncated JSON', FLUX_TEXT.slice(0, -40)],
    ['trailing bytes', `${FLUX_TEXT}8nm"}]`],
    ['an HTML page', HTML_PAGE],
    ['an empty body', ''],
    ['a JSON object', '{}'],
  ])('a response of %s', (_, garbledText) => {
    test('is retried', async () => {
      const flux = (attempt) => (attempt === 1 ? garbledText : FLUX_TEXT)
      expect((await fetchCannedActivity({ flux })).xray).toHaveLength(2)
    })

    test('rejects when the one retry is garbled too', async () => {
      const { promise, requests } = startCannedFetch({ flux: garbledText })
      await expect(promise).rejects.toMatchObject({ name: 'SyntaxError' })
      expect(selectRequests(requests, 'flux')).toHaveLength(2)
    })
  })

  test.each([
    ['recentFlares', failRequest, ['flares']],
    ['latestFlare', failRequest, ['flares']],
    ['editedEvents', () => new Response('', { status: 503 }), ['radioEvents']],
    ['dailyIndices', HTML_PAGE, ['solarIndices']],
    ['threeHourlyKp', failRequest, ['solarIndices']],
  ])('a failure of %s keeps the flux and names the part', async (name, body, expectedParts) => {
    const activity = await fetchCannedActivity({ [name]: body })
    expect(activity.xray).toHaveLength(3)
    expect(activity.missingParts).toEqual(expectedParts)
  })

  test('after 7 days a failure of the event list leaves the flares missing too', async () => {
    const activity = await fetchCannedActivity({ editedEvents: failRequest }, PAST_FLUX_RETENTION)
    expect(activity.missingParts).toEqual(['flares', 'radioEvents'])
  })

  test('a failure of every feed rejects, also when no flux was requested', async () => {
    const bodies = Object.fromEntries(FEED_NAMES.map((name) => [name, failRequest]))
    await expect(fetchCannedActivity(bodies, PAST_FLUX_RETENTION)).rejects.toThrow('Network')
  })

  test.each([
    ['before its headers', stallRequest],
    ['inside its body', () => new Response(new ReadableStream())],
  ])('a flux response that stalls %s times out and is aborted', async (_, flux) => {
    jest.useFakeTimers()
    const { promise, requests } = startCannedFetch({ flux })
    const rejection = expect(promise).rejects.toThrow('Timeout')
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS)
    await rejection
    expect(selectRequests(requests, 'flux').map(({ signal }) => signal.aborted)).toEqual([true])
  })
})

test('a slow download that keeps delivering does not time out', async () => {
  jest.useFakeTimers()
  const chunks = FLUX_TEXT.match(/.{1,200}/g)
  const promise = fetchCannedActivity({
    flux: () => createSlowResponse(chunks, IDLE_TIMEOUT_MS - 1),
  })
  await jest.advanceTimersByTimeAsync(chunks.length * IDLE_TIMEOUT_MS)
  expect((await promise).xray).toHaveLength(2)
})

test('progress rises with each chunk and never exceeds 1', async () => {
  const fractions = []
  const chunks = ['[', ...Array(4).fill(' '.repeat(50_000)), ']']
  await fetchCannedActivity(
    { flux: () => createSlowResponse(chunks, 0) },
    { onProgress: (fraction) => fractions.push(fraction) }
  )
  expect(fractions.filter((fraction) => fraction > 0.05).length).toBeGreaterThanOrEqual(4)
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second))
  expect(fractions.at(-1)).toBeLessThanOrEqual(1)
})

test('an oversized body is rejected without a retry', async () => {
  const { promise, requests } = startCannedFetch({ flux: ' '.repeat(MAX_BODY_BYTES + 1) })
  await expect(promise).rejects.toThrow(`exceeds ${MAX_BODY_BYTES} bytes`)
  expect(selectRequests(requests, 'flux')).toHaveLength(1)
})

test('a reversed window is rejected with its values', async () => {
  const reversedWindow = { fromUT: WINDOW.toUT, toUT: WINDOW.fromUT }
  await expect(fetchCannedActivity({}, reversedWindow)).rejects.toThrow(WINDOW.toUT)
})
