// Usage: npm run screenshots [-- [--quick] FILTER...]
// Writes screenshots/<scene>.png for each scene whose name contains a FILTER. A file in scenes/
// exports a list of `{ name, options, isScreen, setUpScene(app) }`. A scene with `isScreen` is also captured
// at 360×640, with large text, in landscape and in night vision, unless --quick is given.
import { readdir } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'

import { VIEWPORTS } from '../../test/browser/support/appDriver.mjs'
import { startPreview } from '../../test/browser/support/preview.mjs'
import { scaleText } from './scaleText.mjs'

const SCENES_DIRECTORY = new URL('scenes/', import.meta.url)
const OUTPUT_DIRECTORY = new URL('../../screenshots/', import.meta.url)
const LAYOUT_DELAY_MS = 700
const LARGE_TEXT_SCALE = 1.3

async function loadScenes(filters) {
  const fileNames = await readdir(SCENES_DIRECTORY)
  const modules = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, SCENES_DIRECTORY)))
  )
  return modules
    .flatMap((module) => module.default)
    .filter(({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)))
}

async function saveScreenshot(app, name) {
  await app.page.waitForTimeout(LAYOUT_DELAY_MS)
  await app.page.screenshot({ path: fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY)) })
  console.log(`screenshots/${name}.png`)
}

function setNightVision(app, nightVision) {
  return app.runInApp(
    ({ stores }, changes) => stores.settingsStore.getState().updateSettings(changes),
    { nightVision }
  )
}

async function captureVariants(app, name) {
  await setNightVision(app, true)
  await saveScreenshot(app, `${name}.night`)
  await setNightVision(app, false)
  await app.setViewport(VIEWPORTS.landscape)
  await saveScreenshot(app, `${name}.landscape`)
  await app.setViewport(VIEWPORTS.small)
  await saveScreenshot(app, `${name}.small`)
  await app.page.evaluate(scaleText, LARGE_TEXT_SCALE)
  await saveScreenshot(app, `${name}.large-text`)
}

async function captureScene(preview, scene, hasVariants) {
  const app = await preview.openApp(scene.options)
  try {
    await scene.setUpScene(app)
    await saveScreenshot(app, scene.name)
    if (scene.isScreen && hasVariants) await captureVariants(app, scene.name)
  } catch (error) {
    app.errors.push(error.stack)
    await saveScreenshot(app, `${scene.name}.failed`)
  }
  await app.close()
  if (app.errors.length > 0) {
    console.error(`Scene ${scene.name} failed:\n${[...new Set(app.errors)].join('\n')}`)
    process.exitCode = 1
  }
}

const { values, positionals: filters } = parseArgs({
  options: { quick: { type: 'boolean', default: false } },
  allowPositionals: true,
})
const scenes = await loadScenes(filters)
if (scenes.length === 0) {
  console.error(`No scene name contains ${filters.join(' or ')}.`)
  process.exit(1)
}
const preview = await startPreview()
try {
  for (const scene of scenes) await captureScene(preview, scene, !values.quick)
} finally {
  await preview.close()
}
