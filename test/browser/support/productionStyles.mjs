import { execFileSync } from 'node:child_process'
import { fileURLToPath } from 'node:url'

const REPOSITORY_ROOT = fileURLToPath(new URL('../../..', import.meta.url))

/** Gives `page` the CSS of NativeWind's classes, which Metro omits from a production bundle. */
export async function addProductionStyles(page) {
  const css = execFileSync('npx', ['--no', '--', 'tailwindcss', '--input', 'global.css'], {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  })
  await page.addInitScript((cssText) => {
    const styleSheet = new CSSStyleSheet()
    styleSheet.replaceSync(cssText)
    document.adoptedStyleSheets = [styleSheet]
  }, css)
}
