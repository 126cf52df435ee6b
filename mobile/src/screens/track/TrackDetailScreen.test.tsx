import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen } from '@testing-library/react-native'

import type { BuildPart, Lap } from '@/domain/records'
import { createBuildPart, createLap, createVehicle } from '@test/recordFactories'
import { fill, openTab, press, readStoredRecords, renderApp, select } from '@test/renderApp'

const LAP_ROW_LABEL = /^\d+:\d\d\.\d{3}, /

const openTrackDetail = async (laps: Partial<Lap>[], parts: BuildPart[] = []) => {
  await renderApp({
    settings: { unitSystem: 'metric' },
    records: [
      { type: 'vehicle', record: createVehicle({ stockPowerKw: 200 }) },
      ...parts.map((record) => ({ type: 'buildPart' as const, record })),
      ...laps.map((fields) => ({
        type: 'lap' as const,
        record: createLap({ trackId: 'builtin-icar', ...fields }),
      })),
    ],
  })
  await openTab('Track')
  await press(/^ICAR/)
  await screen.findAllByLabelText(LAP_ROW_LABEL)
}

const getLapRowLabels = (): string[] =>
  screen.getAllByLabelText(LAP_ROW_LABEL).map((row) => row.props.accessibilityLabel)

test('laps are listed fastest first with their gap to the best', async () => {
  await openTrackDetail([{ timeMs: 107_000 }, { timeMs: 105_200 }])

  expect(getLapRowLabels()).toEqual([
    expect.stringMatching(/^1:45\.200, Best/),
    expect.stringMatching(/^1:47\.000, \+1\.800/),
  ])
})

describe('deleting a mistyped 0:45.200', () => {
  beforeEach(async () => {
    await openTrackDetail([{ timeMs: 105_200 }, { timeMs: 107_000 }, { timeMs: 45_200 }])
    await press(/^0:45\.200, /)
    await press('Delete lap')
  })

  test('restores the best lap and the average', () => {
    expect(screen.getByLabelText('Best lap, 1:45.200')).toBeOnTheScreen()
    expect(screen.getByLabelText('Average, 1:46.100')).toBeOnTheScreen()
  })

  test('can be undone', async () => {
    await press('Undo')

    expect(screen.getByLabelText('Laps, 3')).toBeOnTheScreen()
  })
})

test('the conditions filter narrows the rows but not the overall statistics', async () => {
  await openTrackDetail([{ timeMs: 105_200 }, { timeMs: 120_000, conditions: 'wet' }])

  await press('Conditions')
  await select('Wet')

  expect(getLapRowLabels()).toEqual([expect.stringMatching(/^2:00\.000, /)])
  expect(screen.getByLabelText('Best lap, 1:45.200')).toBeOnTheScreen()
})

test('a filter that matches no lap hides the order control', async () => {
  await openTrackDetail([{ timeMs: 105_200 }, { timeMs: 120_000 }])

  await press('Conditions')
  await select('Wet')

  expect(screen.getByText('No lap matches these filters.')).toBeOnTheScreen()
  expect(screen.queryByText('Fastest first')).toBeNull()
})

describe('with a tune installed between two days', () => {
  const tune = createBuildPart({
    name: 'ECU tune',
    state: 'installed',
    powerDeltaKw: 40,
    installedAt: '2026-06-15',
  })

  beforeEach(() =>
    openTrackDetail(
      [
        { date: '2026-06-01', timeMs: 107_000 },
        { date: '2026-07-01', timeMs: 105_200 },
      ],
      [tune],
    ),
  )

  test('the chart marks the install', () => {
    const hiddenOptions = { includeHiddenElements: true }

    fireEvent(screen.getByTestId('progress-chart', hiddenOptions), 'layout', {
      nativeEvent: { layout: { width: 326 } },
    })

    expect(screen.UNSAFE_getAllByProps({ content: 'ECU tune' })).not.toHaveLength(0)
    expect(screen.getByText('New on the car: ECU tune')).toBeOnTheScreen()
  })

  test('the earlier lap shows the power of that day and the later install', async () => {
    await press(/^1:47\.000, /)

    expect(screen.getByLabelText(/^Power, 200.kW$/)).toBeOnTheScreen()
    expect(screen.getByText(/^240.kW today$/)).toBeOnTheScreen()
    expect(screen.getByText('Added')).toBeOnTheScreen()
  })
})

describe('with 5,000 laps', () => {
  beforeEach(() =>
    openTrackDetail(Array.from({ length: 5000 }, (_, index) => ({ timeMs: 100_000 + index }))),
  )

  test('only the visible rows are rendered', () => {
    expect(screen.getByLabelText('Laps, 5,000')).toBeOnTheScreen()
    expect(getLapRowLabels().length).toBeLessThan(30)
  })

  test('adding a lap writes only its own keys', async () => {
    await press('Add a lap')
    await fill('Lap time', '145200')
    jest.mocked(AsyncStorage.multiSet).mockClear()

    await press('Save')

    const writtenPairs = jest.mocked(AsyncStorage.multiSet).mock.calls.flatMap(([pairs]) => pairs)
    expect(writtenPairs.length).toBeLessThanOrEqual(2)
    expect(await readStoredRecords('lap')).toHaveLength(5001)
  })
})
