import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

import { createFrame, createSpikeFrame } from '../fixtures/frames.js'

const LINES = [0, 10, 20].map((seconds) =>
  JSON.stringify({ ...createSpikeFrame(), t: new Date(Date.UTC(2026, 6, 1, 12, 0, seconds)) })
)
const FILES = {
  'clean.jsonl': LINES.join('\n'),
  'windows.jsonl': `\uFEFF${LINES.join('\r\n\r\n')}\r\n  \r\n`,
  'damaged.jsonl': [LINES[0], '{"t":', ...LINES.slice(1)].join('\n'),
  'empty.jsonl': '',
  'table.csv': 'date,time\n',
  'uhf.jsonl': JSON.stringify(createFrame({ startMHz: 400 })),
}

let directory
beforeAll(() => {
  directory = mkdtempSync(join(tmpdir(), 'feedhorn-replay-'))
  for (const [name, text] of Object.entries(FILES)) writeFileSync(join(directory, name), text)
})
afterAll(() => rmSync(directory, { recursive: true }))

function runReplay(...scriptArguments) {
  const nodeArguments = [
    '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
    resolve('scripts/replay.mjs'),
  ]
  const options = { encoding: 'utf8', env: { ...process.env, INIT_CWD: directory } }
  return spawnSync(process.execPath, [...nodeArguments, ...scriptArguments], options)
}

test('replay prints the session, with the clock following t', () => {
  const { session, candidates, events } = JSON.parse(
    runReplay('clean.jsonl', '--preset', 'hydrogen').stdout
  )
  expect(session).toMatchObject({
    status: 'completed',
    activeSeconds: 20,
    peakMHz: 1420.4,
    anomalyCount: 1,
  })
  expect(session.peakHold).toEqual(createSpikeFrame().powerDb)
  expect(candidates).toMatchObject([{ lineName: 'H I', hits: 3 }])
  expect(events).toEqual([])
})

test('a byte order mark, CRLF and blank lines make no difference', () => {
  const { stdout, stderr } = runReplay('windows.jsonl')
  expect([stdout, stderr]).toEqual([runReplay('clean.jsonl').stdout, ''])
})

test('a malformed line is skipped and reported', () => {
  const { stdout, stderr } = runReplay('damaged.jsonl')
  expect(JSON.parse(stdout).candidates[0].hits).toBe(3)
  expect(stderr).toContain('line 2: notJson')
})

test.each([
  [[], 'expected one FILE'],
  [['missing.jsonl'], 'no such file'],
  [['empty.jsonl'], 'the file is empty'],
  [['table.csv'], 'line 1: notJson'],
  [['clean.jsonl', '--preset', 'moon'], 'received "moon"'],
  [
    ['clean.jsonl', '--preset', 'hydrogen', '--reference', 'uhf.jsonl'],
    'no frame inside 1400-1440 MHz',
  ],
])('replay %j fails with one line that says "%s"', (scriptArguments, expectedText) => {
  const { status, stdout, stderr } = runReplay(...scriptArguments)
  expect([status, stdout]).toEqual([1, ''])
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)])
})
