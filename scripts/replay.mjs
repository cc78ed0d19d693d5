// Runs a JSON Lines file of frames through the app's recorder, with default settings and the clock
// following each frame's `t`, and prints `{ session, candidates, events }` as JSON.

import { parseArgs } from 'node:util'

import { readFrames } from './replay/readFrames.mjs'
import { captureReference, getPresetFields, recordSession } from './replay/replayFrames.mjs'

const USAGE = 'usage: npm run replay -- FILE [--reference FILE] [--preset hydrogen|solar]'
const PRESET_KINDS = ['hydrogen', 'solar']

/** Replaces the random ids, so that the same frames always print the same text. */
function renumberIds({ session, candidates, events }) {
  const sessionId = 'replay'
  const renumberRecords = (records, prefix) =>
    records.map((record, index) => ({ ...record, id: `${prefix}-${index + 1}`, sessionId }))
  return {
    session: { ...session, id: sessionId },
    candidates: renumberRecords(candidates, 'candidate'),
    events: renumberRecords(events, 'event'),
  }
}

async function runReplay() {
  const { values: options, positionals } = parseArgs({
    options: {
      reference: { type: 'string' },
      preset: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
    allowPositionals: true,
  })
  if (options.help) return console.log(USAGE)
  if (positionals.length !== 1) {
    throw new Error(`expected one FILE, received ${positionals.length}; ${USAGE}`)
  }
  const presetKind = options.preset?.toLowerCase()
  if (presetKind !== undefined && !PRESET_KINDS.includes(presetKind)) {
    throw new Error(`--preset must be hydrogen or solar, received "${options.preset}"`)
  }

  const [path] = positionals
  const fields = { targetName: 'Replay', ...getPresetFields(presetKind ?? 'custom') }
  const spanText = `${fields.minMHz}-${fields.maxMHz} MHz`
  let reference = null
  if (options.reference !== undefined) {
    reference = await captureReference(readFrames(options.reference), fields)
    if (!reference) throw new Error(`${options.reference} has no frame inside ${spanText}`)
  }

  const result = await recordSession(readFrames(path), fields, reference)
  if (result.session.peakMHz === null)
    console.error(`replay: ${path} has no frame inside ${spanText}`)
  console.log(JSON.stringify(renumberIds(result)))
}

try {
  await runReplay()
} catch (error) {
  console.error(`replay: ${error.message.split('\n')[0]}`)
  process.exitCode = 1
}
