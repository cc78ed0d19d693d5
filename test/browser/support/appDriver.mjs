export const VIEWPORTS = {
  phone: { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  small: { size: { width: 360, height: 640 }, insets: { top: 24, bottom: 0, left: 0, right: 0 } },
  landscape: {
    size: { width: 844, height: 390 },
    insets: { top: 0, bottom: 21, left: 47, right: 47 },
  },
}

// The first load waits for Metro to transform the whole app.
const LOAD_TIMEOUT_MS = 600_000
const ACTION_TIMEOUT_MS = 60_000

/** Drives the app in `page` by the labels that users see. */
export async function createAppDriver(page) {
  const errors = []
  page.setDefaultTimeout(ACTION_TIMEOUT_MS)
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message))
  page.on('console', (message) => {
    const isRefusedSocket = message.text().startsWith('WebSocket connection')
    if (message.type() === 'error' && !isRefusedSocket) errors.push(message.text())
  })
  const devToolsSession = await page.context().newCDPSession(page)

  // Covered screens stay in the page, and a sheet comes after the screen that opened it.
  const findTopmost = (locator) => locator.filter({ visible: true }).last()
  const findField = (label) => findTopmost(page.getByRole('textbox', { name: label, exact: true }))

  function findControl(label) {
    const [button, ...others] = ['button', 'tab', 'switch', 'radio', 'link'].map((role) =>
      page.getByRole(role, { name: label, exact: true })
    )
    return findTopmost(others.reduce((union, locator) => union.or(locator), button))
  }

  async function setViewport({ size, insets }) {
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets })
    await page.setViewportSize(size)
  }

  async function loadPage(url = page.url()) {
    await page.goto(url, { timeout: LOAD_TIMEOUT_MS })
    if (errors.length > 0) throw new Error(errors.join('\n'))
    await page.waitForFunction(() => globalThis.preview !== undefined)
  }

  /** Runs `callback(preview, argument)` in the page. See dev/PreviewHandle.js for `preview`. */
  async function runInApp(callback, argument) {
    const previewHandle = await page.evaluateHandle(() => globalThis.preview)
    return previewHandle.evaluate(callback, argument)
  }

  await setViewport(VIEWPORTS.phone)

  return {
    page,
    devToolsSession,
    errors,
    findControl,
    findField,
    loadPage,
    runInApp,
    setViewport,
    pressControl: (label) => findControl(label).click(),
    typeText: (label, text) => findField(label).fill(text),
    waitForText: (text) => findTopmost(page.getByText(text)).waitFor(),
    scrollToText: (text) =>
      findTopmost(page.getByText(text)).evaluate((element) => {
        element.scrollIntoView({ block: 'center' })
      }),
    openRoute: (name, params) =>
      runInApp(({ navigation }, route) => navigation.navigate(route), { name, params }),
    close: () => page.context().close(),
  }
}
