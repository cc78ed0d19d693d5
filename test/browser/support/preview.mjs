import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { chromium } from 'playwright-core'

import { createAppDriver, VIEWPORTS } from './appDriver.mjs'
import { startPreviewServer } from './previewServer.mjs'
import { addProductionStyles } from './productionStyles.mjs'

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(delimiter)
      .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => join(directory, command)))
      .find((path) => existsSync(path))
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return executablePath
}

/**
 * Starts the dev server and Chromium. `isProduction` bundles without the development checks of
 * React and the libraries. Resolves to `{ openApp, close }`.
 */
export async function startPreview({ isProduction = false } = {}) {
  const executablePath = findChromium()
  const server = await startPreviewServer({ isProduction })
  const browser = await chromium.launch({
    executablePath,
    args: [
      '--disable-quic',
      '--enable-unsafe-swiftshader',
      // The preview reaches loopback only, whatever address is typed into it.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  })

  /**
   * Opens a fresh install. `startUT` sets its clock, and `settings` replace the dev entry's own
   * (`{ receiverUrl: '' }` gives an app with no receiver).
   */
  async function openApp({ startUT, settings, deviceScaleFactor = 2 } = {}) {
    const context = await browser.newContext({
      viewport: VIEWPORTS.phone.size,
      deviceScaleFactor,
      hasTouch: true,
      isMobile: true,
    })
    const page = await context.newPage()
    await page.addInitScript(
      (options) => {
        globalThis.previewOptions = options
      },
      { startUT, settings, isAutomated: true }
    )
    if (isProduction) await addProductionStyles(page)
    const app = await createAppDriver(page)
    try {
      await app.loadPage(server.url)
    } catch (cause) {
      const details = [...app.errors, server.getOutput().slice(-3000)].join('\n')
      throw new Error(`The app did not start:\n${details}`, { cause })
    }
    return app
  }

  async function close() {
    await browser.close()
    server.close()
  }

  return { openApp, close }
}
