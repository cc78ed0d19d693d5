// React Native's URL class validates nothing, and Android throws a native exception for a
// WebSocket URL that it cannot parse, so every part of an address is checked here.

import { removeInvisibleCharacters } from '../journal/parseDecimal.js'

const DEFAULT_RECEIVER_PORT = 8765

const MAX_ADDRESS_LENGTH = 253
const MAX_PORT = 65535
const WEBSOCKET_SCHEMES = new Map([
  ['ws', 'ws'],
  ['wss', 'wss'],
  ['http', 'ws'],
  ['https', 'wss'],
])

const ADDRESS_PATTERN = /^(?:([a-z]+):\/\/)?(\[[^\]]*\]|[^:/? ]*)(?:[: ]([^/?]*))?([/?].*)?$/i
const HOST_LABEL_PATTERN = /^[a-z0-9_](?:[a-z0-9_-]{0,61}[a-z0-9_])?$/
const PATH_PATTERN = /^(?:[\w\-.~/?=&+,:@]|%[0-9a-f]{2})*$/i

function removeStrayCharacters(text) {
  return removeInvisibleCharacters(text)
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,:/]) ?/g, '$1')
}

function normalizeIpv4Host(labels) {
  const isValid =
    labels.length === 4 && labels.every((label) => /^\d{1,3}$/.test(label) && Number(label) <= 255)
  // Resolvers read a leading zero as octal.
  return isValid ? labels.map(Number).join('.') : null
}

function isValidIpv6Host(host) {
  const halves = host.slice(1, -1).split('::')
  const groups = halves.flatMap((half) => (half === '' ? [] : half.split(':')))
  const hasValidLength =
    halves.length === 1 ? groups.length === 8 : halves.length === 2 && groups.length < 8
  return hasValidLength && groups.every((group) => /^[0-9a-f]{1,4}$/.test(group))
}

function normalizeHost(host) {
  if (/^\[.*\]$/.test(host)) return isValidIpv6Host(host) ? host : null
  // Many number pads show a comma in place of the point.
  const labels = host.replace(/\.$/, '').split(/[.,]/)
  if (/^\d+$/.test(labels[labels.length - 1])) return normalizeIpv4Host(labels)
  return labels.every((label) => HOST_LABEL_PATTERN.test(label)) ? labels.join('.') : null
}

function parsePort(text) {
  if (!text) return DEFAULT_RECEIVER_PORT
  const port = /^\d+$/.test(text) ? Number(text) : 0
  return port >= 1 && port <= MAX_PORT ? port : null
}

/**
 * Converts a typed address to a WebSocket URL with an explicit port.
 * Returns `{ url }`, or `{ errorCode }`: 'empty', 'unsupportedScheme', 'invalidHost',
 * 'invalidPort' or 'invalidPath'.
 */
export function parseReceiverAddress(text) {
  const address = removeStrayCharacters(text)
  if (address === '') return { errorCode: 'empty' }
  const match = address.length <= MAX_ADDRESS_LENGTH && ADDRESS_PATTERN.exec(address)
  if (!match) return { errorCode: 'invalidHost' }
  const [, schemeText = 'ws', hostText, portText, path = ''] = match

  const scheme = WEBSOCKET_SCHEMES.get(schemeText.toLowerCase())
  if (!scheme) return { errorCode: 'unsupportedScheme' }
  const host = normalizeHost(hostText.toLowerCase())
  if (host === null || WEBSOCKET_SCHEMES.has(host)) return { errorCode: 'invalidHost' }
  const port = parsePort(portText)
  if (port === null) return { errorCode: 'invalidPort' }
  if (!PATH_PATTERN.test(path)) return { errorCode: 'invalidPath' }
  return { url: `${scheme}://${host}:${port}${path === '/' ? '' : path}` }
}

/** Returns the short form of a URL for display. `parseReceiverAddress` reads it back unchanged. */
export function formatReceiverAddress(url) {
  return url.replace(/^ws:\/\//, '')
}
