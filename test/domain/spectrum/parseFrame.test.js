import {
  MAX_BIN_COUNT,
  MAX_MESSAGE_LENGTH,
  parseFrame,
} from '../../../domain/spectrum/parseFrame.js'

const FRAME = {
  t: '2026-07-01T12:00:00.120Z',
  startMHz: 1400,
  stepMHz: 0.05,
  powerDb: [-92.1, -90],
}
const createMessage = (fields) => JSON.stringify({ ...FRAME, ...fields })

test('parseFrame ignores unknown fields', () => {
  expect(parseFrame(createMessage({ gainDb: 40 }))).toEqual({ frame: FRAME })
})

test('parseFrame accepts the largest bin count', () => {
  const powerDb = new Array(MAX_BIN_COUNT).fill(0)
  expect(parseFrame(createMessage({ powerDb })).frame.powerDb).toHaveLength(MAX_BIN_COUNT)
})

test('parseFrame clamps levels whose linear power would overflow', () => {
  expect(parseFrame(createMessage({ powerDb: [1e308, -999] })).frame.powerDb).toEqual([300, -300])
})

test.each([
  ['a binary message', new ArrayBuffer(8), 'notText'],
  ['an oversized message', ' '.repeat(MAX_MESSAGE_LENGTH + 1), 'messageTooLarge'],
  ['truncated JSON', createMessage().slice(0, -3), 'notJson'],
  ['null', 'null', 'invalidTime'],
  ['a numeric t', createMessage({ t: 5 }), 'invalidTime'],
  ['a string startMHz', createMessage({ startMHz: '1400' }), 'invalidStart'],
  ['a zero stepMHz', createMessage({ stepMHz: 0 }), 'invalidStep'],
  ['a negative stepMHz', createMessage({ stepMHz: -0.05 }), 'invalidStep'],
  ['a stepMHz below the precision of startMHz', createMessage({ stepMHz: 1e-20 }), 'invalidStep'],
  ['a stepMHz that overflows', createMessage({ stepMHz: 1e308 }), 'invalidStep'],
  ['an empty powerDb', createMessage({ powerDb: [] }), 'invalidPower'],
  ['a null level', createMessage({ powerDb: [-90, null] }), 'invalidPower'],
  ['a string level', createMessage({ powerDb: ['-90'] }), 'invalidPower'],
  ['an infinite level', createMessage().replace('-92.1', '1e999'), 'invalidPower'],
  [
    'too many bins',
    createMessage({ powerDb: new Array(MAX_BIN_COUNT + 1).fill(0) }),
    'tooManyBins',
  ],
])('parseFrame rejects %s', (_, message, errorCode) => {
  expect(parseFrame(message)).toEqual({ errorCode })
})
