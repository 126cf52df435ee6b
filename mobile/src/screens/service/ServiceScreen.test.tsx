import { screen } from '@testing-library/react-native'

import { getToday } from '@/domain/calendarDate'
import { openServiceTab } from '@test/openServiceTab'
import { fill, openTab, press, readStoredRecords, select } from '@test/renderApp'

describe('list', () => {
  beforeEach(() =>
    openServiceTab({
      entries: [
        { type: 'oil', date: '2026-05-02', costCents: 10_000 },
        { type: 'oil', date: '2026-10-02', costCents: 12_000 },
        { type: 'tires', date: '2026-11-07', costCents: 148_000 },
      ],
    }),
  )

  test('the yearly total follows the type filter', async () => {
    expect(await screen.findByText('$1,700.00')).toBeOnTheScreen()

    await select('Oil change')

    expect(screen.getByText('$220.00')).toBeOnTheScreen()
  })

  test('deleting the last entry of the filtered type shows the other entries', async () => {
    await select('Tires')
    await press(/^Tires, /)

    await press('Delete entry')

    expect(screen.getAllByLabelText(/^Oil change, /)).toHaveLength(2)
  })
})

test('an odometer reading of 0 is shown neither in the list nor in the entry', async () => {
  await openServiceTab({ entries: [{ type: 'tires', odometerKm: 0 }] })
  expect(await screen.findByLabelText(/^Tires, /)).not.toHaveTextContent(/0\skm/)

  await press(/^Tires, /)

  await screen.findByLabelText('Delete entry')
  expect(screen.queryByText('Odometer')).not.toBeOnTheScreen()
})

describe('with an oil change 7,400 km ago', () => {
  beforeEach(() =>
    openServiceTab({
      vehicle: { odometerKm: 87_400 },
      entries: [{ type: 'oil', date: getToday(), odometerKm: 80_000 }],
    }),
  )

  test('the reminder is on the Service tab, the Garage card and the Dashboard', async () => {
    expect(await screen.findByText(/^Due in 600.km$/)).toBeOnTheScreen()

    await openTab('Garage')
    expect(screen.getByText(/^Oil due in 600.km$/)).toBeOnTheScreen()

    await press(/Golf R/)
    expect(screen.getByText(/^Oil in 600.km$/)).toBeOnTheScreen()
  })

  test('only an edited interval is stored', async () => {
    await press(/^Reminders and odometer/)

    await fill('Oil change, Distance', '5000')
    await press('Save')

    const [vehicle] = await readStoredRecords('vehicle')
    expect(vehicle?.serviceIntervals).toEqual({ oil: { distanceKm: 5000, months: 12 } })
  })

  test('restoring the defaults discards an edited interval', async () => {
    await press(/^Reminders and odometer/)
    await fill('Oil change, Distance', '5000')

    await press('Restore the default intervals')

    expect(screen.getByLabelText('Oil change, Distance')).toHaveDisplayValue('8,000')
  })

  test('a new odometer reading advances the reminder', async () => {
    await press(/^Reminders and odometer/)

    await fill('Odometer today', '88200')
    await press('Save')

    expect(screen.getByText(/^200.km overdue$/)).toBeOnTheScreen()
  })
})

test('saving the intervals does not copy an entry’s reading to the vehicle', async () => {
  await openServiceTab({ vehicle: { odometerKm: 80_000 }, entries: [{ odometerKm: 845_000 }] })
  await press(/^Reminders and odometer/)

  await fill('Oil change, Months', '6')
  await press('Save')

  expect(await readStoredRecords('vehicle')).toMatchObject([{ odometerKm: 80_000 }])
})
