import { SAMPLE_GARAGE } from '../support/sampleGarage'
import { SAMPLE_LOGS } from '../support/sampleLogs'
import { captureScreens } from '../support/screenshots'
import { scrollDown } from '../support/scroll'

captureScreens('first launch', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ settings: { hasCompletedOnboarding: false } })
  await phone.getByText('Rennbuch').waitFor()
  await capture(phone, 'onboarding')
  await phone.press(phone.translate('onboarding.skip'))
  await capture(phone, 'garage-empty')
  await phone.openTab('Track')
  await capture(phone, 'garage-tab-without-car')
})

captureScreens('garage', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: [...SAMPLE_GARAGE, ...SAMPLE_LOGS] })
  await phone.getByText('Golf R').waitFor()
  await capture(phone, 'garage')
  await phone.press(phone.translate('settings.title'))
  await capture(phone, 'settings')
  await scrollDown(phone)
  await capture(phone, 'settings-end')
  await phone.goBack()
  await phone.press(/Golf R/)
  await capture(phone, 'garage-dashboard')
  await scrollDown(phone)
  await capture(phone, 'garage-dashboard-end')
  await phone.press(phone.translate('common.more'))
  await capture(phone, 'garage-dashboard-menu')
  await phone.press(phone.translate('garage.deleteCar'))
  await capture(phone, 'garage-delete-confirmation')
  await phone.press(phone.translate('common.delete'))
  await capture(phone, 'garage-delete-undo')
})
