import { screen } from '@testing-library/react-native'

import { openServiceTab } from '@test/openServiceTab'
import { fill, pickDate, press, readStoredRecords } from '@test/renderApp'

const readEntries = () => readStoredRecords('serviceEntry')

describe('cost', () => {
  test('489,95 in French is stored as 48995 cents and listed as 489,95 $', async () => {
    await openServiceTab({ settings: { locale: 'fr' } })
    await press('Ajouter un entretien')

    await fill('Coût', '489,95')
    await press('Enregistrer')

    expect(await readEntries()).toMatchObject([{ costCents: 48_995 }])
    expect(screen.getByLabelText(/^Changement d’huile, .*489,95\s\$$/)).toBeOnTheScreen()
  })

  describe('in English', () => {
    beforeEach(async () => {
      await openServiceTab()
      await press('Add an entry')
    })

    test.each([
      ['89,5', 8950],
      ['1\u202F249,99\u00A0$', 124_999],
      ['', null],
    ])('%j is stored as %s', async (text, costCents) => {
      await fill('Cost', text)
      await press('Save')

      expect(await readEntries()).toMatchObject([{ costCents, odometerKm: null }])
    })

    test('1,250 is displayed as $1,250.00 before saving', async () => {
      await fill('Cost', '1,250')

      expect(screen.getByText('Read as $1,250.00')).toBeOnTheScreen()
    })

    test('12,3,4 gives an inline error and stores nothing', async () => {
      await fill('Cost', '12,3,4')
      await press('Save')

      expect(screen.getByText('Enter a number, such as 12.5.')).toBeOnTheScreen()
      expect(await readEntries()).toEqual([])
    })
  })
})

describe('odometer, with 84,000 km on 2026-05-01', () => {
  beforeEach(async () => {
    await openServiceTab({ entries: [{ type: 'brakes', date: '2026-05-01', odometerKm: 84_000 }] })
    await press('Add an entry')
  })

  const saveReading = async (date: string, odometerText: string) => {
    await pickDate('Date', date)
    await fill('Odometer', odometerText)
    await press('Save')
  }

  test('an older invoice saves without a warning and leaves the current reading', async () => {
    await saveReading('2023-04-10', '41000')

    expect(await readEntries()).toHaveLength(2)
    expect(screen.getByText(/^84,000.km$/)).toBeOnTheScreen()
  })

  test('a lower later reading is not saved without confirmation', async () => {
    await saveReading('2026-06-01', '83000')
    expect(screen.getByText(/83,000.km is less than the 84,000.km/)).toBeOnTheScreen()

    await press('Correct it')

    expect(await readEntries()).toHaveLength(1)
  })

  test('correcting a confirmed 845,000 km corrects the reminders', async () => {
    await saveReading('2026-06-01', '845000')
    await press('Save anyway')
    expect(screen.getByText(/km overdue$/)).toBeOnTheScreen()

    await press(/^Oil change, /)
    await press('Edit entry')
    await fill('Odometer', '84500')
    await press('Save')
    await press('Back')

    expect(screen.getByText(/^84,500.km$/)).toBeOnTheScreen()
    expect(screen.queryByText(/km overdue$/)).toBeNull()
  })
})

test('editing an entry in miles keeps its exact date and kilometres', async () => {
  const entry = { date: '2026-06-01', odometerKm: 84_001 }
  await openServiceTab({ entries: [entry], settings: { unitSystem: 'imperial' } })
  await press(/^Oil change, Jun 1/)
  await press('Edit entry')

  await fill('Shop', 'Atelier Nord')
  await press('Save')

  expect(await readEntries()).toMatchObject([{ ...entry, shop: 'Atelier Nord' }])
})

test('leaving an edited entry asks first', async () => {
  await openServiceTab()
  await press('Add an entry')
  await fill('Notes', 'Castrol 5W-40')

  await press('Back')

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})
