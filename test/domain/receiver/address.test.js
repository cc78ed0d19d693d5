import * as fc from 'fast-check'

import { formatReceiverAddress, parseReceiverAddress } from '../../../domain/receiver/address.js'

test.each([
  ['192.168.1.20:8765', 'ws://192.168.1.20:8765'],
  ['192.168.1.20', 'ws://192.168.1.20:8765'],
  ['dish-pi.local', 'ws://dish-pi.local:8765'],
  ['Dish-Pi.Local.', 'ws://dish-pi.local:8765'],
  ['  WS://Dish-Pi.local:9000/ \n', 'ws://dish-pi.local:9000'],
  ['wss://dish.test:443/Frames?key=A1', 'wss://dish.test:443/Frames?key=A1'],
  ['http://192.168.1.20:8765', 'ws://192.168.1.20:8765'],
  ['ws: // 192. 168. 1. 20 : 9000', 'ws://192.168.1.20:9000'],
  ['192.168.1.20 9000', 'ws://192.168.1.20:9000'],
  ['192,168,1,20', 'ws://192.168.1.20:8765'],
  ['192.168.001.020', 'ws://192.168.1.20:8765'],
  ['\u200e192.168.1.20:', 'ws://192.168.1.20:8765'],
  ['[FD00::1]:9000', 'ws://[fd00::1]:9000'],
])('parseReceiverAddress reads %j as %s', (text, url) => {
  expect(parseReceiverAddress(text)).toEqual({ url })
})

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['tcp://192.168.1.20', 'unsupportedScheme'],
  ['ws://', 'invalidHost'],
  ['ws:/192.168.1.20', 'invalidHost'],
  [':8765', 'invalidHost'],
  ['192.168.1', 'invalidHost'],
  ['192.168.1.256', 'invalidHost'],
  ['192.168.1.20.8765', 'invalidHost'],
  ['dish..local', 'invalidHost'],
  ['pi@dish.local', 'invalidHost'],
  ['[fd00:::1]', 'invalidHost'],
  ['dish.local:0', 'invalidPort'],
  ['dish.local:65536', 'invalidPort'],
  ['dish.local:87a5', 'invalidPort'],
  ['dish.local/a|b', 'invalidPath'],
])('parseReceiverAddress rejects %j as %s', (text, errorCode) => {
  expect(parseReceiverAddress(text)).toEqual({ errorCode })
})

test('formatReceiverAddress omits only the default scheme', () => {
  expect(formatReceiverAddress('ws://dish-pi.local:8765')).toBe('dish-pi.local:8765')
  expect(formatReceiverAddress('wss://dish.test:443')).toBe('wss://dish.test:443')
})

test('an accepted address is a valid URL that survives formatting and parsing', async () => {
  const fragments = fc.constantFrom('wss://', 'pi', '10', '.', ':', '/', ' ', '[', ']', '::', '-')
  await fc.assert(
    fc.property(fc.string({ unit: fragments, maxLength: 8 }), (text) => {
      const { url } = parseReceiverAddress(text)
      fc.pre(url !== undefined)
      expect(URL.canParse(url)).toBe(true)
      expect(parseReceiverAddress(formatReceiverAddress(url))).toEqual({ url })
    }),
    { seed: 1420 }
  )
})
