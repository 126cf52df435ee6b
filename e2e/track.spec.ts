import { registerAccount, signIn } from './support/account'
import { expect, test } from './support/fixtures'
import { GOLF_R } from './support/sampleGarage'

const GARAGE = [{ type: 'vehicle' as const, record: GOLF_R }]

test('acceptance check 9: two laps give their best and their average', async ({ launchPhone }) => {
  const phone = await launchPhone({ records: GARAGE })
  await phone.openTab('Track')
  await phone.press('Add a lap')
  await phone.openPicker('Track')
  await phone.page.getByRole('searchbox').fill('ctmp')
  await phone.select(/^Mosport Grand Prix/)

  await phone.getField('Lap time').pressSequentially('145200')
  await expect(phone.getField('Lap time')).toHaveValue('1:45.200')
  await phone.press('Save and add another')
  await expect(phone.getField('Lap time')).toBeEmpty()
  await expect(phone.getField('Lap time')).toBeFocused()
  await phone.page.keyboard.type('147000')
  await phone.press('Save')
  await phone.press(/^Mosport Grand Prix/)

  await expect(phone.page.getByLabel(/^Best lap · .*, 1:45\.200$/)).toBeVisible()
  await expect(phone.page.getByLabel('Average, 1:46.100').last()).toBeVisible()
})

test('a digit typed just after the field gains focus is kept', async ({ launchPhone }) => {
  const phone = await launchPhone({ records: GARAGE })
  await phone.openTab('Track')
  await phone.press('Add a lap')
  const field = phone.getField('Front left')
  await expect(field).toBeVisible()
  // Select-on-focus runs in a timer, which the paused clock delays until after the first digit.
  await phone.page.clock.pauseAt(Date.now() + 60_000)

  await field.pressSequentially('2')
  await phone.page.clock.runFor(1)
  await phone.page.keyboard.type('20')

  await expect(field).toHaveValue('220')
})

test('returning to a number field selects its value', async ({ launchPhone }) => {
  const phone = await launchPhone({ records: GARAGE })
  await phone.openTab('Track')
  await phone.press('Add a lap')
  const field = phone.getField('Front left')
  await field.fill('220')
  await field.blur()

  await field.focus()

  await expect(field).toHaveJSProperty('selectionStart', 0)
  await expect(field).toHaveJSProperty('selectionEnd', 3)
})

test('a lap on a custom track reaches a second phone', async ({ launchPhone, api }) => {
  const account = await registerAccount(api)
  const phone = await launchPhone({ records: GARAGE, settings: { unitSystem: 'imperial' } })
  await phone.openTab('Track')
  await phone.press('Add a lap')
  await phone.openPicker('Track')
  await phone.press('Add your own track')
  await phone.fill('Track name', 'Autocross Laval')
  await phone.fill('Length', '0.8')
  await phone.press('Save track')
  await phone.fill('Lap time', '58300')
  await phone.fill('Air temp', '71')
  await phone.fill('Front left', '36')
  await phone.press(/for the others$/)
  await phone.press('Save')
  await phone.openTab('Garage')
  await signIn(phone, account)

  const secondPhone = await launchPhone({ settings: { unitSystem: 'imperial' } })
  await signIn(secondPhone, account)
  await secondPhone.openTab('Track')
  await secondPhone.press(/^Autocross Laval/)
  await secondPhone.press(/^0:58\.300, /)

  await expect(secondPhone.getByText(/^Dry · 71.°F$/)).toBeVisible()
  await expect(secondPhone.getByText(/^Front.36.\/.36\sRear.36.\/.36$/)).toBeVisible()
})
