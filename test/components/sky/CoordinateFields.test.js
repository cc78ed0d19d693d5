import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'

import { CoordinateFields, TYPING_PAUSE_MS } from '../../../components/sky/CoordinateFields.js'

function EquatorialForm() {
  const [texts, setTexts] = useState(['', ''])
  return <CoordinateFields kind="equatorial" texts={texts} onChange={setTexts} />
}

async function typeRightAscension(text) {
  await fireEvent(screen.getByLabelText('RA (J2000)'), 'focus')
  await fireEvent.changeText(screen.getByLabelText('RA (J2000)'), text)
}

beforeEach(async () => {
  jest.useFakeTimers()
  await render(<EquatorialForm />)
})

test('untouched fields show no error', () => {
  expect(screen.queryByRole('alert')).toBeNull()
})

test('an incomplete angle is reported only after a pause in typing', async () => {
  await typeRightAscension('5.59')
  expect(screen.queryByRole('alert')).toBeNull()

  await act(() => jest.advanceTimersByTime(TYPING_PAUSE_MS))
  expect(screen.getByRole('alert')).toHaveTextContent(/Add a unit/)
})

test('an angle out of range is reported at once', async () => {
  await typeRightAscension('25:00')
  expect(screen.getByRole('alert')).toHaveTextContent(/below 24h/)
})

test('a field that is left empty is reported', async () => {
  await typeRightAscension('')
  await fireEvent(screen.getByLabelText('RA (J2000)'), 'blur')
  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter the right ascension/)
})

test('the keyboard is not a number pad', () => {
  expect(['numbers-and-punctuation', 'visible-password']).toContain(
    screen.getByLabelText('Dec (J2000)').props.keyboardType
  )
})

test('a pasted pair fills both fields', async () => {
  await typeRightAscension('05 35 17.3 -05 23 28')
  expect(screen.getByLabelText('RA (J2000)')).toHaveDisplayValue('05 35 17.3')
  expect(screen.getByLabelText('Dec (J2000)')).toHaveDisplayValue('-05 23 28')
})
