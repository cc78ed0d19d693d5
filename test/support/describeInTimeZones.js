/* global setTimeZone */

const APRIL_OFFSET_MINUTES_BY_TIME_ZONE = { 'Asia/Tokyo': -540, 'America/Los_Angeles': 420 }

/** Runs `defineTests` east and west of UTC. The test environment must provide `setTimeZone`. */
export function describeInTimeZones(defineTests) {
  describe.each(Object.entries(APRIL_OFFSET_MINUTES_BY_TIME_ZONE))(
    'in %s',
    (timeZone, expectedOffsetMinutes) => {
      beforeAll(() => setTimeZone(timeZone))
      afterAll(() => setTimeZone())

      test('Date reads a time without "Z" in that time zone', () => {
        const offsetMs = Date.parse('2026-04-23T12:00:00') - Date.parse('2026-04-23T12:00:00Z')
        expect(offsetMs / 60_000).toBe(expectedOffsetMinutes)
      })

      defineTests()
    }
  )
}
