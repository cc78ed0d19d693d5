import { createReadStream } from 'node:fs'
import { setTimeout as sleep } from 'node:timers/promises'

import { parseFrameLine } from './frame.js'
import { readRecords } from './readRecords.js'

const DEFAULT_INTERVAL_MS = 500
// A longer interval is a break between two runs that were appended to one file.
const MAX_INTERVAL_MS = 10 * 60 * 1000

/** Returns the recorded time between two frames, or a default where `t` does not give one. */
export function getFrameIntervalMs(previousFrame, frame) {
  const intervalMs = Date.parse(frame.t) - Date.parse(previousFrame.t)
  return intervalMs >= 0 && intervalMs <= MAX_INTERVAL_MS ? intervalMs : DEFAULT_INTERVAL_MS
}

/** Yields the frames of a JSON Lines recording at their recorded pace, after `waitForStart()`. */
export async function* readFileFrames({ inputPath, speed, isLooping }, status, waitForStart) {
  let dueTimeMs = null
  do {
    const records = readRecords(createReadStream(inputPath), {
      inputName: inputPath,
      formatName: 'a JSON Lines recording of frames',
      parseLine: parseFrameLine,
      onSkippedLine: status.countSkippedLine,
    })
    let previousFrame = null
    for await (const { frame } of records) {
      if (dueTimeMs === null) {
        status.setDetail('waiting for the app to connect')
        await waitForStart()
        status.setDetail('playing')
        dueTimeMs = performance.now()
      } else {
        const intervalMs = previousFrame
          ? getFrameIntervalMs(previousFrame, frame)
          : DEFAULT_INTERVAL_MS
        dueTimeMs += intervalMs / speed
      }
      const delayMs = dueTimeMs - performance.now()
      if (delayMs > 0) await sleep(delayMs)
      previousFrame = frame
      yield frame
    }
  } while (isLooping)
}
