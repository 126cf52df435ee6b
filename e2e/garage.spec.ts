import type { PartState } from '@/domain/records'
import { createBuildPart, createVehicle } from '@test/recordFactories'

import { expect, test } from './support/fixtures'
import type { Phone } from './support/Phone'
import { swipeLeft } from './support/swipe'

const VIN_LABEL = 'Vehicle identification number'
const STOCK_CAR = { type: 'vehicle', record: createVehicle({ stockPowerKw: 200 }) } as const
const INSTALLED_INTAKE = {
  type: 'buildPart',
  record: createBuildPart({
    state: 'installed',
    powerDeltaKw: 15,
    attributeDeltas: { airflow: 10 },
  }),
} as const

const getFigure = (phone: Phone, quantity: 'power' | 'torque') =>
  phone.page.getByTestId(`${quantity}-figure`).filter({ visible: true })

const addIntake = async (phone: Phone, state: PartState) => {
  await phone.press(/Golf R/)
  await phone.press(/^Build list/)
  await phone.press('Add a custom part')
  await phone.fill('Name', 'Intake')
  await phone.select(phone.translate(`parts.states.${state}`))
  await phone.fill('Power change', '15')
  await phone.fill('Airflow', '10')
  await phone.press('Save')
  await expect(phone.getButton(/^Intake/)).toBeVisible()
  await phone.goBack()
}

const readStoredVehicles = (phone: Phone) =>
  phone.page.evaluate(() =>
    Object.values(localStorage).filter((value) => value.includes('stockPowerKw')),
  )

test('acceptance check 1: a fresh install shows an empty garage', async ({ launchPhone }) => {
  const phone = await launchPhone({ settings: { hasCompletedOnboarding: false } })

  await phone.press('Start without an account')

  await expect(phone.getButton('Add your first car')).toBeVisible()
  await expect(getFigure(phone, 'power')).toHaveCount(0)
})

test('acceptance check 2: a valid BMW VIN fills in the car and its stock power', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ settings: { unitSystem: 'imperial' } })
  await phone.press('Add your first car')

  await phone.fill(VIN_LABEL, 'WBS8M9C51J5K00000')

  await expect(phone.getByText('2018 BMW · F80')).toBeVisible()
  await expect(phone.getByText('M3')).toBeVisible()
  await expect(phone.getField('Stock power')).toHaveValue('425')
})

test('acceptance check 3: a wrong check digit shows an error and disables Save', async ({
  launchPhone,
}) => {
  const phone = await launchPhone()
  await phone.press('Add your first car')

  await phone.fill(VIN_LABEL, 'WBSBL93424PN00001')

  await expect(phone.getByText(/^The check digit doesn’t match/)).toBeVisible()
  await expect(phone.getButton('Save to garage')).toBeDisabled()
})

test('acceptance check 4: an installed part raises power and the engine score', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ records: [STOCK_CAR] })

  await addIntake(phone, 'installed')

  await expect(getFigure(phone, 'power')).toHaveText('Power215kW · 288 hpStock 200+15 kW')
  await expect(phone.getButton('Engine, score 53, 1 part')).toBeVisible()
})

test('acceptance check 5: a planned part changes neither power nor scores', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ records: [STOCK_CAR] })

  await addIntake(phone, 'planned')

  await expect(getFigure(phone, 'power')).toHaveText('Power200kW · 268 hpStock 200')
  await expect(phone.getButton('Engine, score 50, Stock')).toBeVisible()
})

test('acceptance check 10: imperial units change the display, not the stored values', async ({
  launchPhone,
}) => {
  const vehicle = createVehicle({ stockTorqueNm: 380, odometerKm: 80_467 })
  const phone = await launchPhone({ records: [{ type: 'vehicle', record: vehicle }] })
  const storedVehicles = await readStoredVehicles(phone)
  await phone.press('Settings')

  await phone.select('Imperial')

  await phone.goBack()
  await expect(getFigure(phone, 'torque')).toHaveText('Torque280lb-ft')
  await phone.press(/Golf R/)
  await phone.press('Edit car')
  await expect(phone.getField('Odometer')).toHaveValue('50,000')
  await expect(phone.getByText('mi')).toBeVisible()
  expect(await readStoredVehicles(phone)).toEqual(storedVehicles)
})

test('a car added from a pasted VIN survives a restart just after the save', async ({
  launchPhone,
}) => {
  const phone = await launchPhone()
  await phone.press('Add your first car')
  await phone.page.evaluate(() => navigator.clipboard.writeText(' wbs8m9c51j5k00000\n'))
  await phone.press('Paste')
  await phone.press('Save to garage')
  await expect(phone.getByText('2018 M3')).toBeVisible()

  await phone.restart()

  await expect(phone.getByText('M3')).toBeVisible()
})

test('a swipe on a purchased part installs it', async ({ launchPhone }) => {
  const intake = createBuildPart({ state: 'purchased', powerDeltaKw: 15 })
  const phone = await launchPhone({ records: [STOCK_CAR, { type: 'buildPart', record: intake }] })
  await phone.press(/Golf R/)
  await phone.press(/^Build list/)

  await swipeLeft(phone.getButton(/^Intake/))
  await phone.press('Install')
  await phone.press('Mark installed')

  await expect(phone.getByText('Installed 1')).toBeVisible()
})

test('a swipe on an installed part removes it and its power', async ({ launchPhone }) => {
  const phone = await launchPhone({ records: [STOCK_CAR, INSTALLED_INTAKE] })
  await phone.press(/Golf R/)
  await phone.press(/^Build list/)

  await swipeLeft(phone.getButton(/^Intake/))
  await phone.press('Remove')
  await phone.press('Mark removed')

  await expect(phone.getByText('Removed 1')).toBeVisible()
  await expect(phone.page.getByTestId('projected-power')).toContainText('200kW')
})

test('a swipe deletes a part', async ({ launchPhone }) => {
  const phone = await launchPhone({ records: [STOCK_CAR, INSTALLED_INTAKE] })
  await phone.press(/Golf R/)
  await phone.press(/^Build list/)

  await swipeLeft(phone.getButton(/^Intake/))
  await phone.press('Delete')

  await expect(phone.getByText('Still stock')).toBeVisible()
})

test('a system shows its installed parts and what each one changed', async ({ launchPhone }) => {
  const phone = await launchPhone({ records: [STOCK_CAR, INSTALLED_INTAKE] })
  await phone.press(/Golf R/)

  await phone.press(/^Engine, score/)

  await expect(phone.page.getByLabel('Airflow: base 50, added 10, total 60')).toBeVisible()
  await expect(phone.getButton(/^Intake/)).toContainText(/\+15\skW.*Airflow\s\+10/)
})
