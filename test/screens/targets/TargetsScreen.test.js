import { fireEvent, screen } from '@testing-library/react-native'

import { UNDO_DURATION_MS } from '../../../screens/targets/UndoSnackbar.js'
import { MUNICH_SITE } from '../../fakes/fakeLocation.js'
import { createRecordingSessionRecord } from '../../fixtures/journalRecords.js'
import { advanceTime, pressControl, renderApp, typeText } from '../../support/renderApp.js'

const CYGNUS_A = { name: 'Cygnus A', raDeg: 299.86815, decDeg: 40.73392, defaultBandId: 'hydrogen' }
const ORION = { name: 'Orion Nebula', raDeg: 83.8208, decDeg: -5.3911, note: 'Behind the shed' }
const MAGELLANIC_CLOUD = { name: 'LMC', raDeg: 80.89, decDeg: -69.76 }

async function openTargets(targets, site = MUNICH_SITE) {
  const { stores } = await renderApp({
    startUT: '2025-05-31T02:41:00Z',
    settings: { site },
    seedStores: ({ libraryStore }) => targets.forEach(libraryStore.getState().saveTarget),
  })
  await pressControl('Targets')
  return { stores, getTargets: () => stores.libraryStore.getState().targets }
}

const getRow = (name) => screen.getByRole('button', { name: new RegExp(`^${name}`) })

function runRowAction(name, actionName) {
  return fireEvent(getRow(name), 'accessibilityAction', { nativeEvent: { actionName } })
}

describe('the list', () => {
  test('shows the empty state without targets', async () => {
    await openTargets([])
    expect(screen.getByText('Save targets you observe often.')).toBeOnTheScreen()
  })

  test("shows each target's elevation and trend", async () => {
    await openTargets([CYGNUS_A, ORION, MAGELLANIC_CLOUD])
    expect(getRow('Cygnus A')).toHaveTextContent(/19:59:28.4 · \+40:44:02 · Hydrogen83°setting/)
    expect(getRow('Orion Nebula')).toHaveTextContent(/−37°rises 06:38/)
    expect(getRow('LMC')).toHaveTextContent(/never rises/)
  })

  test('offers to set the site when there is none', async () => {
    await openTargets([CYGNUS_A], null)
    await pressControl('Set site')
    expect(screen.getByLabelText('Latitude')).toBeOnTheScreen()
  })

  test('renders only the first rows of 200 targets', async () => {
    await openTargets(Array.from({ length: 200 }, (_, index) => ({ ...ORION, name: `F${index}` })))
    expect(screen.getByText('F0')).toBeOnTheScreen()
    expect(screen.queryByText('F199')).toBeNull()
  })

  test('saves a bright source with one tap, and stops offering it', async () => {
    const { getTargets } = await openTargets([])
    await pressControl('Add Virgo A')
    expect(getTargets()).toMatchObject([{ name: 'Virgo A', raDeg: expect.closeTo(187.71) }])
    expect(screen.queryByLabelText('Add Virgo A')).toBeNull()
  })
})

describe('Observe', () => {
  test('opens New session on the target', async () => {
    await openTargets([CYGNUS_A])
    await pressControl(/^Cygnus A/)
    await pressControl('Observe')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cygnus A')
    expect(screen.getByLabelText('RA (J2000)')).toHaveDisplayValue('19:59:28.4')
  })

  test('leads to the session in progress instead, if there is one', async () => {
    await renderApp({
      async seedStores({ libraryStore, journalStore }) {
        libraryStore.getState().saveTarget(ORION)
        await journalStore.getState().createSession(createRecordingSessionRecord())
      },
    })
    await pressControl('Targets')
    await pressControl(/^Orion Nebula/)
    await pressControl('Open session')
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen()
  })
})

describe('deleting', () => {
  test('Undo restores every target deleted while it was offered', async () => {
    const { getTargets } = await openTargets([CYGNUS_A, ORION])
    const originalFields = getTargets().map(({ updatedAt, ...fields }) => fields)
    await runRowAction('Cygnus A', 'delete')
    await runRowAction('Orion Nebula', 'delete')
    expect(getTargets()).toEqual([])

    await pressControl('Undo')
    expect(getTargets()).toMatchObject(originalFields)
  })

  test('Undo is withdrawn after its timeout', async () => {
    await openTargets([CYGNUS_A])
    await pressControl(/^Cygnus A/)
    await pressControl('Delete target')
    expect(screen.getByText('Deleted Cygnus A')).toBeOnTheScreen()

    await advanceTime(UNDO_DURATION_MS + 1000)
    expect(screen.queryByText('Undo')).toBeNull()
  })
})

describe('the form', () => {
  test('saves a new target', async () => {
    const { getTargets } = await openTargets([])
    await pressControl('Add target')
    await typeText('Name', '  Aquila arm ')
    await typeText('RA (J2000)', '19h 23m')
    await typeText('Dec (J2000)', '15,11')
    await pressControl('Hydrogen')
    await typeText('Note', 'Two peaks')
    await pressControl('Save target')

    expect(getRow('Aquila arm')).toBeOnTheScreen()
    expect(getTargets()).toMatchObject([
      {
        name: 'Aquila arm',
        raDeg: 290.75,
        decDeg: 15.11,
        defaultBandId: 'hydrogen',
        note: 'Two peaks',
      },
    ])
  })

  test('names each missing field and saves nothing', async () => {
    const { getTargets } = await openTargets([])
    await pressControl('Add target')
    await pressControl('Save target')
    expect(screen.getByText('Give the target a name.')).toBeOnTheScreen()
    expect(screen.getByText(/^Enter the right ascension/)).toBeOnTheScreen()
    expect(screen.getByText(/^Enter the declination/)).toBeOnTheScreen()
    expect(getTargets()).toEqual([])
  })

  test('renames a target without rounding its coordinates', async () => {
    const { getTargets } = await openTargets([CYGNUS_A])
    await runRowAction('Cygnus A', 'edit')
    await typeText('Name', '3C 405')
    await pressControl('Save target')
    expect(getTargets()).toMatchObject([{ ...CYGNUS_A, name: '3C 405' }])
  })

  test('asks before discarding typed text', async () => {
    await openTargets([])
    await pressControl('Add target')
    await typeText('Name', 'Half a name')
    await pressControl('Back')
    await pressControl('Keep editing')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half a name')
  })
})
