import { sortTargetsByName } from '../../../domain/sky/targetOrder.js'

test('sortTargetsByName ignores case and compares numbers by value', () => {
  const targets = ['G100', 'Virgo A', 'G80', 'cygnus A'].map((name) => ({ name }))
  const names = sortTargetsByName(targets).map(({ name }) => name)
  expect(names).toEqual(['cygnus A', 'G80', 'G100', 'Virgo A'])
})
