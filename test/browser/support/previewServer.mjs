import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { fileURLToPath } from 'node:url'

const DEV_SCRIPT_PATH = fileURLToPath(new URL('../../../scripts/dev.mjs', import.meta.url))

// No file watching and no network. Headless mode skips the download of React Native DevTools.
const EXPO_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()
  await new Promise((resolve) => server.close(resolve))
  return port
}

/** Runs `npm run dev` on a free loopback port. Resolves to `{ url, close, getOutput }`. */
export async function startPreviewServer({ isProduction }) {
  const port = await findFreePort()
  const url = `http://localhost:${port}`
  const expoArguments = ['--localhost', '--port', port, ...(isProduction ? ['--no-dev'] : [])]
  const serverProcess = spawn(process.execPath, [DEV_SCRIPT_PATH, ...expoArguments], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'pipe', 'pipe'],
  })
  const close = () => serverProcess.kill()
  process.on('exit', close)

  let output = ''
  await new Promise((resolve, reject) => {
    function appendOutput(chunk) {
      output += chunk
      if (output.includes(url)) resolve()
    }
    serverProcess.stdout.on('data', appendOutput)
    serverProcess.stderr.on('data', appendOutput)
    serverProcess.on('exit', (exitCode) => {
      reject(new Error(`The preview server exited with code ${exitCode}:\n${output}`))
    })
  })
  return { url, close, getOutput: () => output }
}
