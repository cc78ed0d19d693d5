// The browser preview accepts classes that a phone ignores, so each one is compiled for the phone.
import { parseSync, traverse } from '@babel/core'
import { globSync, readFileSync } from 'node:fs'
import postcss from 'postcss'
import { Platform } from 'react-native'
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn'
import tailwindcss from 'tailwindcss'

const CLASS_HOLDER_PATTERN = /class(name)?$|^class_by_/i

function isInClassHolder(path) {
  return path.findParent(({ node }) => {
    const name = node.name?.name ?? node.key?.name ?? node.id?.name ?? node.left?.name
    return CLASS_HOLDER_PATTERN.test(name ?? '')
  })
}

/** Lists the classes in every string that is assigned to a className or a `…Class` variable. */
function listClasses(filename) {
  const texts = []
  traverse(parseSync(readFileSync(filename, 'utf8'), { filename }), {
    'StringLiteral|TemplateElement'(path) {
      const { node, parentPath } = path
      const isComparedValue = parentPath.isBinaryExpression() || parentPath.isMemberExpression()
      if (!isComparedValue && isInClassHolder(path)) texts.push(node.value.cooked ?? node.value)
    },
  })
  return texts.flatMap((text) => text.split(/\s+/)).filter(Boolean)
}

async function compileNativeStyles() {
  process.env.NATIVEWIND_OS = Platform.OS
  const config = require('../../tailwind.config.js')
  const content = config.content.files
  const { css } = await postcss([tailwindcss({ ...config, content })]).process(
    '@tailwind utilities;',
    { from: undefined }
  )
  return cssToReactNativeRuntime(css, { inlineRem: 16 })
}

test('every class in the source compiles to a native style', async () => {
  const classNames = new Set(globSync('{screens,components}/**/*.js').flatMap(listClasses))

  const { rules } = await compileNativeStyles()

  const hasNativeStyle = (rule) =>
    rule && !rule.warnings?.length && rule.n?.some(({ d: declarations }) => declarations?.length)
  expect(classNames.size).toBeGreaterThan(50)
  expect([...classNames].filter((className) => !hasNativeStyle(rules[className]))).toEqual([])
})
