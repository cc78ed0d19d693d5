import assert from 'node:assert/strict'
import { test } from 'node:test'

import { parseOptions } from '../../bridge/options.js'

const parseCommandLine = (text) => parseOptions(text.split(' ').filter(Boolean))

test('the defaults suit hydrogen and leave the bias tee off', () => {
  assert.partialDeepStrictEqual(parseCommandLine('--source rtl-tcp'), {
    port: 8765,
    frequencyHz: 1_420_160_000,
    sampleRateHz: 2_400_000,
    binCount: 2048,
    frameRateHz: 2,
    isBiasTeeEnabled: false,
  })
})

for (const text of [
  '1420.4',
  '1420,4',
  '1420.4M',
  '1420.4MHz',
  '1.4204G',
  '1420400000',
  '1420.4e6',
]) {
  test(`--frequency ${text} is 1,420,400,000 Hz`, () => {
    assert.equal(
      parseCommandLine(`--source rtl-tcp --frequency ${text}`).frequencyHz,
      1_420_400_000
    )
  })
}

test('a negative value is accepted', () => {
  assert.equal(parseCommandLine('--source rtl-tcp --ppm -3').ppm, -3)
})

for (const [commandLine, message] of [
  ['', /--source must be rtl-tcp, csv or file/],
  ['--source airspy', /received "airspy"/],
  ['--source csv --prot 1', /unknown option --prot/],
  ['--source csv --port', /--port needs a value/],
  ['--source csv --record --port 1', /--record needs a value/],
  ['--source csv --port 70000', /--port must be a whole number from 0 to 65535/],
  ['--source csv --gain 30', /--gain does not apply to --source csv/],
  ['--source csv sweep.csv', /reads standard input/],
  ['--source rtl-tcp --bias-tee=0', /--bias-tee takes no value/],
  ['--source rtl-tcp --bias-tee off', /unexpected argument "off"/],
  ['--source rtl-tcp --sample-rate 500k', /--sample-rate must be/],
  ['--source rtl-tcp --gain auto', /--gain must be a number/],
  ['--source rtl-tcp --bins 1000', /--bins must be a power of two/],
  ['--source file', /needs the path of a recording/],
  ['--source file a.jsonl --speed 0', /--speed must be/],
  ['--source file a.jsonl --record ./a.jsonl', /must not name the file that is being played/],
]) {
  test(`"${commandLine}" is rejected with its cause`, () => {
    assert.throws(() => parseCommandLine(commandLine), message)
  })
}
