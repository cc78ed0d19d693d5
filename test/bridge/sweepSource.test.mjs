import assert from 'node:assert/strict'
import { PassThrough, Readable } from 'node:stream'
import { test } from 'node:test'

import * as fc from 'fast-check'

import { BridgeError } from '../../bridge/bridgeError.js'
import { readSweepFrames } from '../../bridge/sweep/sweepSource.js'
import { parseFrame } from '../../domain/spectrum/parseFrame.js'
import { assertClose, findPeakMHz } from './support/frames.mjs'

function formatRow({ time = '12:00:00', lowMHz, widthMHz, stepMHz, levels }) {
  const frequencies = [lowMHz * 1e6, (lowMHz + widthMHz) * 1e6, (stepMHz * 1e6).toFixed(2)]
  return `${['2026-07-01', time, ...frequencies, 20, ...levels].join(', ')}\n`
}

function formatRtlPowerRow(time, lowMHz, levels = [-1, -2, -3, -4]) {
  return formatRow({ time, lowMHz, widthMHz: 2, stepMHz: 0.5, levels: [...levels, levels.at(-1)] })
}

const formatRtlPowerSweep = (time) => [100, 102, 104].map((low) => formatRtlPowerRow(time, low))

function formatHackrfSweep(time, getLevelDb, firstMHz = 100) {
  return [0, 10, 5, 15].map((offsetMHz) => {
    const lowMHz = firstMHz + offsetMHz
    const levels = [0, 1, 2, 3, 4].map((index) => getLevelDb(lowMHz + index))
    return formatRow({ time, lowMHz, widthMHz: 5, stepMHz: 1, levels })
  })
}

function openFrames(stream, problems = []) {
  const status = {
    setDetail() {},
    showWarning() {},
    countSkippedLine: (problem) => problems.push(problem),
  }
  return readSweepFrames(stream, { frameRateHz: 2 }, status)
}

function readFrames(chunks, problems) {
  const stream = Readable.from(
    chunks.map((chunk) => Buffer.from(chunk)),
    { objectMode: false }
  )
  return Array.fromAsync(openFrames(stream, problems))
}

const TWO_SWEEPS = [...formatRtlPowerSweep('12:00:00'), ...formatRtlPowerSweep('12:00:01')]

test('rtl_power hops form one grid without the repeated values', async () => {
  const [frame] = await readFrames(formatRtlPowerSweep('12:00:00'))
  assert.deepEqual([frame.startMHz, frame.stepMHz], [100, 0.5])
  assert.deepEqual(frame.powerDb, [-1, -2, -3, -4, -1, -2, -3, -4, -1, -2, -3, -4])
})

test('the bins of a cropped rtl_power hop are centred on the hop', async () => {
  const levels = [0, 0, 0, 9, 0, 0, 0]
  const row = formatRow({ lowMHz: 100, widthMHz: 2, stepMHz: 0.5, levels })
  assert.equal(findPeakMHz((await readFrames([row]))[0]), 101)
})

test('the single bin of a wide rtl_power hop is at its centre', async () => {
  const row = formatRow({ lowMHz: 100, widthMHz: 1, stepMHz: 1, levels: [6, 6] })
  assert.partialDeepStrictEqual(await readFrames([row]), [{ startMHz: 100.5, powerDb: [6] }])
})

test('a step rounded to 0.01 Hz is accepted with 65,536 bins', async () => {
  const levels = Array(65537).fill(-9)
  const row = formatRow({ lowMHz: 100, widthMHz: 2.4, stepMHz: 2.4 / 65536, levels })
  assert.equal((await readFrames([row]))[0].powerDb.length, 65536)
})

test('hackrf_sweep rows are sorted and start half a bin above low', async () => {
  const [frame] = await readFrames(formatHackrfSweep('12:00:00', (lowMHz) => 100 - lowMHz))
  assert.equal(frame.startMHz, 100.5)
  assert.deepEqual(
    frame.powerDb,
    Array.from({ length: 20 }, (_, index) => 0 - index)
  )
})

test('soapy_power rows keep every value and are in UTC', async () => {
  const row = '2026-07-01, 12:00:00, 88000000.0, 93000000.0, 2500000.0, 647168, -98.6323, -97.37\n'
  assert.deepEqual(await readFrames([row]), [
    { t: '2026-07-01T12:00:00.000Z', startMHz: 88, stepMHz: 2.5, powerDb: [-98.63, -97.37] },
  ])
})

test('each slow sweep gives one frame, the last at the end of input', async () => {
  assert.equal((await readFrames(TWO_SWEEPS)).length, 2)
})

test('from the second sweep on, a frame does not wait for the next sweep', async () => {
  const stream = new PassThrough()
  const frames = openFrames(stream)
  stream.write(TWO_SWEEPS.join(''))
  await frames.next()
  assert.equal((await frames.next()).value.powerDb.length, 12)
})

test('incomplete sweeps at the start and the end are discarded', async () => {
  const rows = [
    formatRtlPowerRow('11:59:59', 104),
    ...TWO_SWEEPS,
    formatRtlPowerRow('12:00:02', 100),
  ]
  assert.deepEqual(await readFrames(rows), await readFrames(TWO_SWEEPS))
})

test('fast sweeps are averaged in linear power', async () => {
  const rows = Array.from({ length: 50 }, (_, index) =>
    formatHackrfSweep(`12:00:00.${String(index).padStart(2, '0')}`, () => (index % 2 ? -10 : -20))
  )
  const frames = await readFrames(rows.flat())
  assert.deepEqual(
    frames.map((frame) => frame.powerDb[0]),
    [-12.6]
  )
})

test('a hackrf_sweep frame averages at least 8 sweeps', async () => {
  const rows = Array.from({ length: 24 }, (_, index) =>
    formatHackrfSweep(`12:00:0${(index * 0.25).toFixed(2)}`, () => -10)
  )
  assert.equal((await readFrames(rows.flat())).length, 3)
})

test('frames continue when local time steps back an hour', async () => {
  const rows = ['02:59:58', '02:59:59', '02:00:00', '02:00:01'].flatMap(formatRtlPowerSweep)
  assert.equal((await readFrames(rows)).length, 4)
})

test('separate frequency ranges give separate frames', async () => {
  const rows = [100, 1400].flatMap((firstMHz) => formatHackrfSweep('12:00:00', () => 0, firstMHz))
  assert.deepEqual(
    (await readFrames(rows)).map((frame) => frame.startMHz),
    [100.5, 1400.5]
  )
})

test('a sweep of more than 131,072 bins is merged without moving a tone', async () => {
  const rows = Array.from({ length: 40 }, (_, hopIndex) => {
    const levels = Array.from({ length: 4097 }, (_, index) =>
      hopIndex === 30 && index === 2048 ? 20 : 0
    )
    return formatRow({ lowMHz: 100 + 2 * hopIndex, widthMHz: 2, stepMHz: 2 / 4096, levels })
  })
  const [frame] = await readFrames(rows)
  assert.equal(frame.powerDb.length, 81920)
  assertClose(findPeakMHz(frame), 161, frame.stepMHz)
})

for (const level of ['-inf', 'nan', '-nan', '-nan(ind)', '-1.#J']) {
  test(`${level} is replaced by its neighbours`, async () => {
    const [frame] = await readFrames([formatRtlPowerRow('12:00:00', 100, [-7, level, -7, -7])])
    assert.deepEqual(frame.powerDb, [-7, -7, -7, -7])
  })
}

for (const [name, row] of [
  ['text', 'Error: dropped samples.\n'],
  ['a truncated row', formatRtlPowerRow('12:00:00', 106, [-1])],
  ['a level that is not a number', formatRtlPowerRow('12:00:00', 106, [-1, 'x', -1, -1])],
  ['an empty level', formatRtlPowerRow('12:00:00', 106, [-1, '', -1, -1])],
  ['an impossible time', formatRtlPowerRow('25:00:00', 106)],
]) {
  test(`${name} is skipped and counted`, async () => {
    const problems = []
    assert.deepEqual(
      await readFrames(TWO_SWEEPS.toSpliced(2, 0, row), problems),
      await readFrames(TWO_SWEEPS)
    )
    assert.match(problems.join('\n'), /^line 3: expected .*$/)
  })
}

test('a hop that the first sweep lacks is included later', async () => {
  const rows = ['12:00:00', '12:00:01', '12:00:02'].flatMap(formatRtlPowerSweep).toSpliced(2, 1)
  assert.equal((await readFrames(rows)).at(-1).powerDb.length, 12)
})

test('CRLF, a BOM, blank lines and rows split across reads make no difference', async () => {
  const bytes = Buffer.from(`\ufeff${TWO_SWEEPS.join('\n').replaceAll('\n', '\r\n').trimEnd()}`)
  const problems = []
  const chunks = [...bytes].map((byte) => [byte])
  assert.deepEqual(await readFrames(chunks, problems), await readFrames(TWO_SWEEPS))
  assert.deepEqual(problems, [])
})

for (const [name, convertRow] of [
  ['semicolons and decimal commas', (row) => row.replaceAll(', ', ';').replaceAll('.', ',')],
  ['tabs', (row) => row.replaceAll(', ', '\t')],
  ['quoted fields', (row) => row.replace(/[^,\n]+/g, '"$&"')],
  ['empty trailing fields', (row) => row.replace('\n', ',,\n')],
  ['carriage returns', (row) => row.replace('\n', '\r')],
]) {
  test(`a file saved with ${name} gives the same frames`, async () => {
    assert.deepEqual(await readFrames(TWO_SWEEPS.map(convertRow)), await readFrames(TWO_SWEEPS))
  })
}

for (const [name, chunks, message] of [
  ['empty input', [], /is empty/],
  ['another CSV file', ['name,ra,dec\nCyg A,299.9,40.7\n'], /is not rtl_power.*line 1/],
  ['input without line ends', Array(40).fill(Buffer.alloc(1 << 20)), /longer than 32 MB/],
  ['zero power', [formatRtlPowerRow('12:00:00', 100, Array(4).fill('-inf'))], /no signal/],
]) {
  test(`${name} fails with its cause`, () => assert.rejects(readFrames(chunks), message))
}

test('input that is not a sweep fails without waiting for its end', async () => {
  const stream = new PassThrough()
  stream.write('hello\n'.repeat(50))
  await assert.rejects(openFrames(stream).next(), /is not rtl_power/)
})

test('corrupted input gives only frames that the app accepts, or a BridgeError', async () => {
  const text = TWO_SWEEPS.join('')
  const replacements = fc.constantFrom('', ',', '\n', '-', '9', 'e9', 'e-9', '.', 'inf', '1e308')
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(text.length), replacements)), async (edits) => {
      const corrupted = edits.reduce(
        (result, [index, replacement]) =>
          result.slice(0, index) + replacement + result.slice(index + 1),
        text
      )
      const frames = await readFrames([corrupted]).catch((error) => {
        assert.ok(error instanceof BridgeError, error)
        return []
      })
      for (const frame of frames)
        assert.equal(parseFrame(JSON.stringify(frame)).errorCode, undefined)
    }),
    { seed: 1420, numRuns: 500 }
  )
})

for (const [name, rowIndex, expectedBinCounts] of [
  ['last row of the first sweep', 2, [8, 12, 12]],
  ['first row of the second sweep', 3, [12, 8, 12]],
  ['last row of the second sweep', 5, [12, 8, 12]],
]) {
  test(`a bad ${name} costs only its own hop`, async () => {
    const rows = [...TWO_SWEEPS, ...formatRtlPowerSweep('12:00:02')].with(rowIndex, 'oops\n')
    const binCounts = (await readFrames(rows)).map(({ powerDb }) => powerDb.length)
    assert.deepEqual(binCounts, expectedBinCounts)
  })
}
