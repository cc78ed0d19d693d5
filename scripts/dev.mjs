// Starts Expo on the dev entry. Arguments are passed on to `expo start`.
import { spawn } from 'node:child_process'
import { copyFileSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

const requiredMajorVersion = Number(readFileSync(new URL('../.nvmrc', import.meta.url), 'utf8'))
if (Number.parseInt(process.versions.node, 10) < requiredMajorVersion) {
  console.error(`Feedhorn needs Node ${requiredMajorVersion} or newer; this is ${process.version}.`)
  process.exit(1)
}

const require = createRequire(import.meta.url)

// The browser preview draws Skia through CanvasKit, which dev/public/index.html loads.
for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  copyFileSync(
    require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    new URL(`../dev/public/${fileName}`, import.meta.url)
  )
}

const projectRoot = fileURLToPath(new URL('../dev', import.meta.url))
const expoProcess = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', projectRoot, ...process.argv.slice(2)],
  { stdio: 'inherit' }
)
process.on('SIGTERM', () => expoProcess.kill())
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0))
