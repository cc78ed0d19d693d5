import { createSessionFileStem } from '../../../domain/export/fileName.js'

test.each([
  ['Cygnus A', '_Cygnus-A'],
  ['Néb. d’Orion', '_Neb-d-Orion'],
  ['../../etc/passwd', '_etc-passwd'],
  ['a\\b:c*?"<>|\r\nd. ', '_a-b-c-d'],
  ['CON', '_CON'],
  ['太陽 📡', ''],
  ['x'.repeat(60), `_${'x'.repeat(40)}`],
])('the target name %j gives the suffix %j', (targetName, expectedSuffix) => {
  expect(createSessionFileStem({ startUT: '2025-05-31T02:41:07.000Z', targetName })).toBe(
    `2025-05-31_0241${expectedSuffix}`
  )
})
