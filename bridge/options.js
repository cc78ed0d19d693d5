import { resolve } from 'node:path'
import { parseArgs } from 'node:util'

import { BridgeError, quoteText } from './bridgeError.js'

export const DEFAULTS = {
  port: '8765',
  'rtl-host': '127.0.0.1',
  'rtl-port': '1234',
  // 0.25 MHz below H I: the centre bins miss most galactic hydrogen, and the app's line detector
  // keeps a baseline on both sides of the line.
  frequency: '1420.16M',
  'sample-rate': '2.4M',
  gain: '40.2',
  ppm: '0',
  bins: '2048',
  'frame-rate': '2',
  speed: '1',
}

const COMMON_FLAGS = ['source', 'host', 'port', 'record', 'help']
const TUNER_FLAGS = ['frequency', 'sample-rate', 'gain', 'ppm', 'bias-tee']
const FLAGS_BY_SOURCE = new Map([
  ['rtl-tcp', ['rtl-host', 'rtl-port', ...TUNER_FLAGS, 'bins', 'frame-rate']],
  ['csv', ['frame-rate']],
  ['file', ['speed', 'loop']],
])
const BOOLEAN_FLAGS = ['help', 'bias-tee', 'loop']
const FLAG_DEFINITIONS = Object.fromEntries(
  [COMMON_FLAGS, ...FLAGS_BY_SOURCE.values()]
    .flat()
    .map((flag) => [flag, { type: BOOLEAN_FLAGS.includes(flag) ? 'boolean' : 'string' }])
)
const SI_MULTIPLIERS = { k: 1e3, m: 1e6, g: 1e9 }

function parseDecimal(text) {
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'))
}

/** Reads "1420.4M", "1420.4 MHz", "1420400000" and "1420.4" as the same number of hertz. */
function parseHertz(text) {
  const [, numberText, prefix] = /^(.*?)\s*([kmg])?(?:hz|s\/s)?$/is.exec(text.trim())
  const value = parseDecimal(numberText)
  const impliedMultiplier = value < 10_000 ? 1e6 : 1
  return Math.round(value * (prefix ? SI_MULTIPLIERS[prefix.toLowerCase()] : impliedMultiplier))
}

function createRangeRule(min, max) {
  return { expected: `a number from ${min} to ${max}`, isValid: (n) => n >= min && n <= max }
}

function createIntegerRule(min, max) {
  return {
    expected: `a whole number from ${min} to ${max}`,
    isValid: (n) => Number.isInteger(n) && n >= min && n <= max,
  }
}

const NUMBER_RULES = {
  port: createIntegerRule(0, 65535),
  'rtl-port': createIntegerRule(1, 65535),
  frequency: {
    parse: parseHertz,
    expected: 'from 22M to 2200M, such as 1420.16M',
    isValid: (hz) => hz >= 22e6 && hz <= 2200e6,
  },
  'sample-rate': {
    parse: parseHertz,
    expected: 'from 225001 to 300k or from 900001 to 3.2M, such as 2.4M',
    isValid: (hz) => (hz > 225e3 && hz <= 300e3) || (hz > 900e3 && hz <= 3.2e6),
  },
  gain: createRangeRule(-10, 50),
  ppm: createIntegerRule(-488, 488),
  bins: {
    expected: 'a power of two from 64 to 65536',
    isValid: (n) => n >= 64 && n <= 65536 && Number.isInteger(Math.log2(n)),
  },
  'frame-rate': createRangeRule(0.01, 30),
  speed: createRangeRule(0.01, 100_000),
}

function readNumber(values, flag) {
  const { parse = parseDecimal, isValid, expected } = NUMBER_RULES[flag]
  const text = values[flag] ?? DEFAULTS[flag]
  const value = parse(text)
  if (isValid(value)) return value
  throw new BridgeError(`--${flag} must be ${expected}, received ${quoteText(text)}.`)
}

function validateFlag({ name, rawName, value }) {
  if (!Object.hasOwn(FLAG_DEFINITIONS, name)) {
    throw new BridgeError(`unknown option ${rawName}. Use --help to list the options.`)
  }
  if (BOOLEAN_FLAGS.includes(name)) {
    if (value !== undefined) throw new BridgeError(`${rawName} takes no value.`)
  } else if (!value || value.startsWith('--')) {
    throw new BridgeError(`${rawName} needs a value.`)
  }
}

function readSource(values) {
  const source = values.source?.toLowerCase().replace('_', '-')
  if (!FLAGS_BY_SOURCE.has(source)) {
    const received = source ? `, received ${quoteText(values.source)}` : ''
    throw new BridgeError(`--source must be rtl-tcp, csv or file${received}. See --help.`)
  }
  const allowedFlags = [...COMMON_FLAGS, ...FLAGS_BY_SOURCE.get(source)]
  const unusedFlag = Object.keys(values).find((flag) => !allowedFlags.includes(flag))
  if (unusedFlag) throw new BridgeError(`--${unusedFlag} does not apply to --source ${source}.`)
  return source
}

function readInputPath(source, positionals, recordPath) {
  const extraArgument = positionals[source === 'file' ? 1 : 0]
  if (extraArgument !== undefined) {
    const hint = source === 'csv' ? '; --source csv reads standard input (< FILE)' : ''
    throw new BridgeError(`unexpected argument ${quoteText(extraArgument)}${hint}.`)
  }
  if (source !== 'file') return undefined
  const [inputPath] = positionals
  if (!inputPath) throw new BridgeError('--source file needs the path of a recording.')
  if (recordPath && resolve(recordPath) === resolve(inputPath)) {
    throw new BridgeError('--record must not name the file that is being played.')
  }
  return inputPath
}

/** Converts command-line arguments to options, or throws a BridgeError that names the flag. */
export function parseOptions(args) {
  // Strict mode rejects a negative value such as "--ppm -3", so the tokens are validated here.
  const { values, positionals, tokens } = parseArgs({
    args,
    options: { ...FLAG_DEFINITIONS, help: { type: 'boolean', short: 'h' } },
    strict: false,
    tokens: true,
  })
  if (values.help) return { help: true }
  tokens.filter((token) => token.kind === 'option').forEach(validateFlag)
  const source = readSource(values)

  return {
    source,
    host: values.host,
    port: readNumber(values, 'port'),
    recordPath: values.record,
    inputPath: readInputPath(source, positionals, values.record),
    rtlHost: values['rtl-host'] ?? DEFAULTS['rtl-host'],
    rtlPort: readNumber(values, 'rtl-port'),
    frequencyHz: readNumber(values, 'frequency'),
    sampleRateHz: readNumber(values, 'sample-rate'),
    gainDb: readNumber(values, 'gain'),
    ppm: readNumber(values, 'ppm'),
    isBiasTeeEnabled: values['bias-tee'] ?? false,
    binCount: readNumber(values, 'bins'),
    frameRateHz: readNumber(values, 'frame-rate'),
    speed: readNumber(values, 'speed'),
    isLooping: values.loop ?? false,
  }
}
