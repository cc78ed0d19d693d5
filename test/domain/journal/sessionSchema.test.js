import * as v from 'valibot'

import { timestampSchema } from '../../../domain/journal/sessionSchema.js'

test('timestampSchema converts an offset to UT', () => {
  expect(v.parse(timestampSchema, '2026-03-15T02:30:00+05:30')).toBe('2026-03-14T21:00:00.000Z')
})

test.each(['2026-03-14T21:00:00', '14 March 2026', '2026-03-14T21:00:00+05', ''])(
  'timestampSchema rejects "%s"',
  (text) => {
    expect(v.safeParse(timestampSchema, text).success).toBe(false)
  }
)
