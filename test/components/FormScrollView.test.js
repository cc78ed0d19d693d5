import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native'

import { FormScrollView } from '../../components/FormScrollView.js'

const { scrollTo } = ScrollView.prototype

const emitKeyboardEvent = (eventName) => act(() => DeviceEventEmitter.emit(eventName, {}))
const fireScrollViewEvent = (eventName, nativeEvent) =>
  fireEvent(screen.getByTestId('form-scroll-view'), eventName, { nativeEvent })
const resizeViewport = (height) => fireScrollViewEvent('layout', { layout: { height } })
const scrollToOffset = (y) => fireScrollViewEvent('scroll', { contentOffset: { y } })

function focusField({ top, height }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (container, onMeasure) => onMeasure(0, top, 300, height),
  })
}

async function openKeyboard() {
  await emitKeyboardEvent('keyboardDidShow')
  await resizeViewport(300)
  scrollTo.mockClear()
}

beforeEach(async () => {
  await render(<FormScrollView />)
  await resizeViewport(600)
  focusField({ top: 400, height: 112 })
  scrollTo.mockClear()
})

afterEach(() => emitKeyboardEvent('keyboardDidHide'))

test('reveals the field when the layout changes before the keyboard event, as on iOS', async () => {
  await resizeViewport(300)
  await emitKeyboardEvent('keyboardDidShow')

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 228, animated: false })
})

test('reveals the field when the layout changes after the keyboard event, as on Android', async () => {
  await emitKeyboardEvent('keyboardDidShow')
  await resizeViewport(300)

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 228, animated: false })
})

test('does not scroll when the field is above the keyboard already', async () => {
  await scrollToOffset(380)

  await emitKeyboardEvent('keyboardDidShow')
  await resizeViewport(300)

  expect(scrollTo).not.toHaveBeenCalled()
})

test('follows a field that grows', async () => {
  await openKeyboard()

  focusField({ top: 400, height: 132 })
  await fireScrollViewEvent('contentSizeChange')

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 248, animated: false })
})

test('does not return to the field when other content changes size', async () => {
  await openKeyboard()
  await scrollToOffset(0)

  await fireScrollViewEvent('contentSizeChange')

  expect(scrollTo).not.toHaveBeenCalled()
})
