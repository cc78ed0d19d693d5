// The timeout restarts with every chunk, so a large file on a slow link still completes.
export const IDLE_TIMEOUT_MS = 15_000

// Over three times the largest feed.
export const MAX_BODY_BYTES = 16_000_000

async function readBody(response, onChunk) {
  if (!response.ok) throw new Error(`Expected HTTP status 200, received ${response.status}`)
  const reader = response.body.getReader()
  const decoder = new TextDecoder()
  const parts = []
  let byteCount = 0
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length
    if (byteCount > MAX_BODY_BYTES) throw new Error(`The body exceeds ${MAX_BODY_BYTES} bytes`)
    parts.push(decoder.decode(chunk.value, { stream: true }))
    onChunk(byteCount)
  }
  return parts.join('')
}

/**
 * Resolves to the body of `url`, and calls `onProgress(byteCount)` as it arrives. `fetch` must
 * stream its body, as Expo's and Node's do.
 */
export async function downloadText(fetch, url, onProgress) {
  const abortController = new AbortController()
  let timer
  let restartTimer
  const timeout = new Promise((_, reject) => {
    restartTimer = () => {
      clearTimeout(timer)
      timer = setTimeout(
        () => reject(new Error(`Timeout: no data from ${url} for ${IDLE_TIMEOUT_MS} ms`)),
        IDLE_TIMEOUT_MS
      )
    }
  })

  async function requestBody() {
    const response = await fetch(url, { signal: abortController.signal, credentials: 'omit' })
    return readBody(response, (byteCount) => {
      restartTimer()
      onProgress(byteCount)
    })
  }

  restartTimer()
  try {
    return await Promise.race([requestBody(), timeout])
  } catch (error) {
    abortController.abort()
    throw error
  } finally {
    clearTimeout(timer)
  }
}
