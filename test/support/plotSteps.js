import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import './skiaGradients.js'

const PLOT_SIZE = { width: 368, height: 380 }

/** Jest has no layout, and a plot draws nothing until it knows its size. */
export function layOutPlot() {
  return fireEvent(screen.getByTestId('plot-frame'), 'layout', {
    nativeEvent: { layout: PLOT_SIZE },
  })
}

export const getPlot = (name) => screen.getByRole('img', { name })
export const getPlotSummary = (name) => getPlot(name).props['aria-label']
export const getPlotPicture = () => screen.getByTestId('plot-picture').props.picture

/** Taps the plot whose summary matches `name`, at fractions of its width and height. */
export function tapPlot(name, xFraction, yFraction = 0.5) {
  const { top, width, height } = getPlot(name).props.style
  const gestureTop = screen.getAllByRole('img', { name: /spectrum|^Power/ })[0].props.style.top
  const position = { x: xFraction * width, y: top - gestureTop + yFraction * height }
  return fireActiveGesture('plot-tap', position)
}

function fireActiveGesture(testId, ...activeEvents) {
  const events = activeEvents.map((event) => ({ ...event, state: State.ACTIVE }))
  return act(() => fireGestureHandler(getByGestureTestId(testId), events))
}

export function pinchPlot(name, scale, xFraction) {
  const focalX = xFraction * getPlot(name).props.style.width
  return fireActiveGesture('plot-pinch', { scale: 1, focalX }, { scale, focalX })
}

export function dragPlot(name, xFraction) {
  const translationX = xFraction * getPlot(name).props.style.width
  return fireActiveGesture('plot-drag', { translationX: 0 }, { translationX })
}

/**
 * Rasterizes the plot on screen. Returns `getPixel(xFraction, yFraction)`, which gives
 * `{ red, green, blue, alpha }` in the area of the plot named `name`, and all `pixels` of the picture.
 */
export function readPlotPixels(name) {
  const surface = Skia.Surface.Make(PLOT_SIZE.width, PLOT_SIZE.height)
  surface.getCanvas().drawPicture(getPlotPicture())
  const format = { ...PLOT_SIZE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul }
  const bytes = surface.makeImageSnapshot().readPixels(0, 0, format)
  surface.dispose()

  const pixels = Array.from({ length: bytes.length / 4 }, (_, index) => {
    const [red, green, blue, alpha] = bytes.subarray(4 * index, 4 * index + 4)
    return { red, green, blue, alpha }
  })
  const { left, top, width, height } = getPlot(name).props.style
  function getPixel(xFraction, yFraction) {
    const x = Math.floor(left + xFraction * width)
    return pixels[Math.floor(top + yFraction * height) * PLOT_SIZE.width + x]
  }
  return { getPixel, pixels }
}
