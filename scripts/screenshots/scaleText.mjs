/**
 * Runs in the page, and imitates the system text size that browsers lack: it enlarges each text by
 * `scale`, up to its maxFontSizeMultiplier. Only React knows that prop, so it is read from there.
 */
export function scaleText(scale) {
  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
      if (allowFontScaling === false) return 1
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier
    }
    return Infinity
  }

  const elements = [...document.querySelectorAll('[dir="auto"], span, input, textarea')]
  const scaledStyles = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element)
    const factor = Math.min(scale, findMaxScale(element))
    return {
      fontSize: `${parseFloat(fontSize) * factor}px`,
      lineHeight: `${parseFloat(lineHeight) * factor}px`,
    }
  })
  elements.forEach((element, index) => Object.assign(element.style, scaledStyles[index]))
}
