import { BridgeError } from './bridgeError.js'
import { HELP_TEXT } from './helpText.js'
import { parseOptions } from './options.js'
import { runBridge } from './runBridge.js'

try {
  const options = parseOptions(process.argv.slice(2))
  if (options.help) console.log(HELP_TEXT)
  else await runBridge(options)
} catch (error) {
  if (!(error instanceof BridgeError)) throw error
  console.error(`Error: ${error.message}`)
  process.exitCode = 1
}
