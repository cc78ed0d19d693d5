/** A failure that the user can correct. It is printed as one line, without a stack trace. */
export class BridgeError extends Error {}

/** Quotes untrusted text for a message: shortened, and with control characters escaped. */
export function quoteText(text) {
  return JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text)
}
