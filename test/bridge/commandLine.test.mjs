import assert from 'node:assert/strict'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { describe, test } from 'node:test'

import { getFrameIntervalMs } from '../../bridge/fileSource.js'
import { MAX_BIN_COUNT, MAX_MESSAGE_LENGTH } from '../../bridge/frame.js'
import * as appLimits from '../../domain/spectrum/parseFrame.js'
import {
  connectClient,
  createTemporaryPath,
  startBridge,
  waitUntil,
} from './support/bridgeProcess.mjs'
import { startTcpServer } from './support/mockRtlTcp.mjs'

const SWEEP_ROW = '2026-07-01, 21:00:00, 100000000, 101000000, 500000.00, 4, -1, -2, -2\n'
const SWEEP_FRAME_LINE =
  '{"t":"2026-07-01T12:00:00.000Z","startMHz":100,"stepMHz":0.5,"powerDb":[-1,-2]}'
const FRAME_LINES = [0, 1, 2].map((minute) =>
  JSON.stringify({
    t: `2026-07-01T12:0${minute}:00Z`,
    startMHz: 1420,
    stepMHz: 1,
    powerDb: [minute],
  })
)

function startCsvBridge(context, args = []) {
  return startBridge(context, ['--source', 'csv', ...args], { env: { TZ: 'Asia/Tokyo' } })
}

function startFileBridge(context, text, args = []) {
  const path = createTemporaryPath(context, 'frames.jsonl')
  writeFileSync(path, text)
  return startBridge(context, ['--source', 'file', path, '--speed', '6000', ...args])
}

async function assertFailure(bridge, message) {
  const { exitCode, stderr } = await bridge.waitForExit()
  assert.equal(exitCode, 1)
  assert.match(stderr, /^Error: .*\n$/)
  assert.match(stderr, message)
}

test("the bridge's frame limits equal the app's", () => {
  assert.partialDeepStrictEqual({ ...appLimits }, { MAX_BIN_COUNT, MAX_MESSAGE_LENGTH })
})

for (const [t, expectedMs] of [
  ['2026-07-01T12:00:10Z', 10_000],
  ['2026-07-01T12:00:00Z', 0],
  ['2026-07-01T11:00:00Z', 500],
  ['2026-07-02T12:00:00Z', 500],
  ['unknown', 500],
]) {
  test(`a frame with t ${t} plays ${expectedMs} ms after one at 12:00:00`, () => {
    assert.equal(getFrameIntervalMs({ t: '2026-07-01T12:00:00Z' }, { t }), expectedMs)
  })
}

describe('command line', { concurrency: 3 }, () => {
  test('--help describes the sources', async (context) => {
    const { exitCode, stdout } = await startBridge(context, ['--help']).waitForExit()
    assert.equal(exitCode, 0)
    assert.match(stdout, /--source rtl-tcp.*--source csv.*--source file/s)
  })

  test('an invalid flag fails with one line', (context) =>
    assertFailure(startCsvBridge(context, ['--verbose']), /unknown option --verbose/))

  test('a port in use fails with one line', async (context) => {
    const { port } = await startTcpServer(context, () => {})
    await assertFailure(startCsvBridge(context, ['--port', port]), /already in use/)
  })

  test('input that is not a sweep fails with one line', async (context) => {
    const bridge = startCsvBridge(context)
    bridge.stdin.write(`${FRAME_LINES[0]}\n`.repeat(50))
    await assertFailure(bridge, /standard input is not rtl_power/)
  })

  test('a missing recording fails with one line', (context) => {
    const path = createTemporaryPath(context, 'missing.jsonl')
    return assertFailure(startBridge(context, ['--source', 'file', path]), /no such file/)
  })

  test('a file that is not a recording fails before a client connects', (context) =>
    assertFailure(startFileBridge(context, SWEEP_ROW), /line 1: the line is not JSON/))

  test('an unwritable --record path fails with one line', (context) => {
    const path = createTemporaryPath(context, 'missing/frames.jsonl')
    return assertFailure(startCsvBridge(context, ['--record', path]), /cannot record to/)
  })

  test('the last sweep reaches the client, with its local time in UTC', async (context) => {
    const bridge = startCsvBridge(context)
    const { messages, closed } = await connectClient(context, await bridge.waitForAddress())
    bridge.stdin.end(SWEEP_ROW)
    await closed
    assert.deepEqual(messages, [SWEEP_FRAME_LINE])
    assert.equal((await bridge.waitForExit()).exitCode, 0)
  })

  test('the status line shows the source, frame rate and clients', async (context) => {
    const bridge = startCsvBridge(context)
    await connectClient(context, await bridge.waitForAddress())
    const [line] = await waitUntil(() => /.*1 client/.exec(bridge.output.stdout))
    assert.equal(line, 'csv, 0.00 frames/s, 1 client')
  })

  test('--record appends, after an unfinished line too', async (context) => {
    const path = createTemporaryPath(context, 'frames.jsonl')
    writeFileSync(path, '{"t":')
    const bridge = startCsvBridge(context, ['--record', path])
    bridge.stdin.end(SWEEP_ROW)
    await bridge.waitForExit()
    assert.equal(readFileSync(path, 'utf8'), `{"t":\n${SWEEP_FRAME_LINE}\n`)
  })

  test(
    'a full disk does not stop the frames',
    { skip: !existsSync('/dev/full') },
    async (context) => {
      const bridge = startCsvBridge(context, ['--record', '/dev/full'])
      const { messages, closed } = await connectClient(context, await bridge.waitForAddress())
      bridge.stdin.end(SWEEP_ROW)
      await closed
      assert.deepEqual(messages, [SWEEP_FRAME_LINE])
      assert.match((await bridge.waitForExit()).stderr, /Warning: cannot record.*ENOSPC/)
    }
  )

  test('a recording plays once, from when a client connects', async (context) => {
    const bridge = startFileBridge(context, `\ufeff${FRAME_LINES.join('\r\n\r\n')}`)
    const { messages, closed } = await connectClient(context, await bridge.waitForAddress())
    await closed
    assert.deepEqual(messages, FRAME_LINES)
  })

  test('--loop starts the recording again', async (context) => {
    const bridge = startFileBridge(context, FRAME_LINES.join('\n'), ['--loop'])
    const { messages } = await connectClient(context, await bridge.waitForAddress())
    await waitUntil(() => messages.length >= 6)
    assert.deepEqual(messages.slice(0, 6), [...FRAME_LINES, ...FRAME_LINES])
  })

  test('a bad line of a recording is skipped and counted', async (context) => {
    const badLine = FRAME_LINES[1].replace('[1]', '[null]')
    const bridge = startFileBridge(context, FRAME_LINES.with(1, badLine).join('\n'))
    await connectClient(context, await bridge.waitForAddress())
    const { stdout } = await bridge.waitForExit()
    assert.match(stdout, /2 frames, 1 bad row skipped \(first at line 2: powerDb must hold/)
  })
})
