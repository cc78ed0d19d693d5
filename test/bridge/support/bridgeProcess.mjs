import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'

import { WebSocket } from 'ws'

export const LOOPBACK_HOST = '127.0.0.1'

const ENTRY_PATH = fileURLToPath(new URL('../../../bridge/index.js', import.meta.url))
const WAIT_TIMEOUT_MS = 60_000

export async function waitUntil(getValue) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS
  while (!getValue()) {
    if (Date.now() > deadlineMs) throw new Error(`timeout while waiting for ${getValue}`)
    await sleep(10)
  }
  return getValue()
}

export function createTemporaryPath(context, fileName) {
  const directory = mkdtempSync(join(tmpdir(), 'feedhorn-bridge-'))
  context.after(() => rmSync(directory, { recursive: true }))
  return join(directory, fileName)
}

/** Runs the bridge's command line on a free loopback port, until the test ends. */
export function startBridge(context, args, { env } = {}) {
  const listenArgs = ['--host', LOOPBACK_HOST, '--port', '0']
  const child = spawn(process.execPath, [ENTRY_PATH, ...listenArgs, ...args.map(String)], {
    env: { ...process.env, ...env },
  })
  const output = { stdout: '', stderr: '' }
  child.stdout.on('data', (chunk) => (output.stdout += chunk))
  child.stderr.on('data', (chunk) => (output.stderr += chunk))
  const closed = once(child, 'close')
  context.after(() => child.kill())

  return {
    output,
    stdin: child.stdin,
    async waitForAddress() {
      const [, address] = await waitUntil(() => /Feedhorn: (\S+)\n/.exec(output.stdout))
      return address
    },
    async waitForExit() {
      const [exitCode] = await closed
      return { exitCode, ...output }
    },
  }
}

/** Connects to `address` and collects the text of every message. */
export async function connectClient(context, address) {
  const socket = new WebSocket(`ws://${address}`)
  const messages = []
  socket.on('message', (data) => messages.push(String(data)))
  const closed = once(socket, 'close')
  context.after(() => socket.terminate())
  await once(socket, 'open')
  return { socket, messages, closed }
}
